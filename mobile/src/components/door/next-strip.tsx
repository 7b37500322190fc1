import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { useDoor } from '@/hooks/door/use-door';
import { TOUCH_TARGET, useDoorLayout } from '@/hooks/door/use-door-layout';
import { situationOf } from '@/hooks/door/use-room-sheet';
import { useSettled } from '@/hooks/door/use-settled';
import { bookingToCheckIn, type BandActionsProps } from './band/band-actions';
import { DoorButton } from './door-button';
import { DoorText, PanelLabel } from './door-text';
import { bookingTimes } from './wording';

export function NextStrip({ view, onOpen }: Omit<BandActionsProps, 'held'>) {
  const { band, schedule, minute } = view;
  const held = !useSettled(situationOf(view));
  const door = useDoor();
  const { px, radius, portrait, short } = useDoorLayout();
  const onBand = bookingToCheckIn(band);
  const waiting = band.openForCheckIn.filter((booking) => booking !== onBand);
  // Just before midnight, the meeting that can check in is tomorrow's.
  const next = band.next ?? waiting[0];
  const size = px(24, 16);
  const inset = short ? 0 : px(6);

  function checkIn() {
    if (next && waiting.every((booking) => booking === next))
      void door.room()?.taps.checkIn(next.id);
    else onOpen('check-in');
  }

  return (
    <View
      testID="next-strip"
      className="flex-row items-center bg-card"
      style={{
        minHeight: px(64, TOUCH_TARGET) + 2 * inset,
        borderRadius: radius,
        paddingLeft: px(28, 16),
        paddingRight: waiting.length > 0 ? inset : px(28, 16),
        gap: px(18),
      }}
    >
      <PanelLabel size={px(15, 12)}>Next</PanelLabel>
      {next ? (
        <View className={`flex-1 ${portrait ? '' : 'flex-row items-center gap-4'}`}>
          <DoorText size={size} weight="700" className="shrink-0">
            {bookingTimes(next, minute, schedule.settings)}
          </DoorText>
          <DoorText size={portrait ? px(20, 15) : size} tone="quiet" className="shrink">
            <DoorText size={portrait ? px(20, 15) : size} lines={0}>
              {next.title}
            </DoorText>
            {next.organiserName && `  ·  ${next.organiserName}`}
          </DoorText>
        </View>
      ) : (
        <DoorText size={size} tone="quiet" className="flex-1">
          No further bookings today
        </DoorText>
      )}
      {waiting.length === 0 && next?.state === 'checked_in' && (
        <DoorText size={px(18, 14)} weight="600" tone="good" className="shrink-0">
          Checked in
        </DoorText>
      )}
      {waiting.length > 0 && (
        <DoorButton
          label="Check in"
          spoken="Check in to the next meeting"
          icon={Check}
          fill="awaiting"
          ink="night"
          held={held}
          onPress={checkIn}
        />
      )}
    </View>
  );
}
