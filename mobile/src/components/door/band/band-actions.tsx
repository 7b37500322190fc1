import { REFUSALS, type Band, type DoorBooking } from '@doorplate/core';
import Check from 'lucide-react-native/icons/check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import LogOut from 'lucide-react-native/icons/log-out';
import Plus from 'lucide-react-native/icons/plus';
import { View } from 'react-native';
import { useDoor, useDoorState } from '@/hooks/door/use-door';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import type { SheetName } from '@/hooks/door/use-room-sheet';
import { isOffline, type DoorView } from '@/stores/door/door-view';
import { DoorButton } from '../door-button';
import { DoorText } from '../door-text';
import { countdown } from '../wording';

export interface BandActionsProps {
  view: DoorView;
  /** The band has only just changed. */
  held: boolean;
  onOpen: (sheet: SheetName) => void;
}

/** The booking that the band's own Check in is for. Any other checks in from the Next strip. */
export const bookingToCheckIn = ({ state, openForCheckIn }: Band): DoorBooking | undefined =>
  state === 'in_use' ? undefined : openForCheckIn[0];

function ReleaseCountdown({ deadline }: { deadline: number }) {
  const { px } = useDoorLayout();
  const left = useDoorState(({ now }) => countdown(deadline, now));
  return (
    <View accessible role="timer" aria-label={`Released in ${left}`} className="grow items-end">
      <DoorText size={px(18, 13)} weight="500" tone="night">
        Released in
      </DoorText>
      <DoorText size={px(52, 34)} weight="700" tone="night" style={{ lineHeight: px(54, 38) }}>
        {left}
      </DoorText>
    </View>
  );
}

export function BandActions({ view, held, onOpen }: BandActionsProps) {
  const door = useDoor();
  const { px, narrow } = useDoorLayout();
  const offline = useDoorState(isOffline);
  const { state, current } = view.band;
  const arriving = bookingToCheckIn(view.band);
  const vacant = state === 'vacant';
  const look = { large: true, held, grow: narrow && state !== 'awaiting_check_in' };

  const tooSoon = view.useNow.length === 0 ? REFUSALS.next_meeting_soon : undefined;
  const hindrance = tooSoon ?? (offline ? 'Needs a connection' : undefined);
  // Buttons that never show together share a key: changing one is quicker than replacing it.
  return (
    <View className="flex-row flex-wrap items-center" style={{ gap: px(16, 8) }}>
      {arriving && (
        <DoorButton
          key="main"
          {...look}
          label="Check in"
          icon={Check}
          fill={vacant ? 'white' : 'night'}
          ink={vacant ? 'vacant' : 'white'}
          onPress={() => door.room()?.taps.checkIn(arriving.id)}
        />
      )}
      {state === 'awaiting_check_in' && current?.checkInDeadline && (
        <ReleaseCountdown deadline={current.checkInDeadline} />
      )}
      {vacant && (
        <DoorButton
          key="other"
          {...look}
          label="Use now"
          icon={Plus}
          {...(!hindrance && { fill: 'white', ink: 'vacant' })}
          disabled={hindrance !== undefined}
          onPress={() => onOpen('use-now')}
        />
      )}
      {vacant && hindrance && (
        <DoorText
          size={px(20, 15)}
          weight="500"
          tone="white"
          className={narrow ? 'w-full text-right' : ''}
        >
          {hindrance}
        </DoorText>
      )}
      {view.extensions.length > 0 && (
        <DoorButton
          key="main"
          {...look}
          label="Extend"
          icon={ClockPlus}
          fill="white"
          ink="busy"
          onPress={() => onOpen('extend')}
        />
      )}
      {state === 'in_use' && (
        <DoorButton
          key="other"
          {...look}
          label="End meeting"
          icon={LogOut}
          onPress={() => onOpen('end')}
        />
      )}
    </View>
  );
}
