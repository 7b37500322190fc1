import { daysAround, formatTime, type DoorBooking } from '@doorplate/core';
import { View } from 'react-native';
import { useDoorLayout } from '@/hooks/door/use-door-layout';
import type { DoorView } from '@/stores/door/door-view';
import type { ColourName } from '@/theme/tokens';
import { DoorText } from '../door-text';
import { bookingTimes, joinDetails, longDuration, minutesUntil, shortDuration } from '../wording';

const LONG_TITLE = 32;

function describe({ band, schedule: { settings }, minute }: DoorView): [string, string] {
  const { current, state, freeUntil } = band;
  if (current) {
    const times = bookingTimes(current, minute, settings);
    return [current.title, joinDetails(times, current.organiserName)];
  }
  if (state === 'out_of_service') return ['This room cannot be booked for now', ''];
  if (state === 'unavailable') {
    return ['The room may be booked', 'Look in your calendar before you use it'];
  }
  if (freeUntil >= daysAround(minute, settings.timezone).end) {
    return ['Free for the rest of the day', ''];
  }
  const time = formatTime(freeUntil, settings);
  const left = longDuration(minutesUntil(freeUntil, minute));
  // Check in is on offer, so say for what.
  const [arriving] = band.openForCheckIn;
  return [`Free until ${time}`, arriving ? `In ${left}: ${arriving.title}` : left];
}

function Progress({ meeting: { start, end }, now }: { meeting: DoorBooking; now: number }) {
  const { px, short } = useDoorLayout();
  const done = Math.max(0, (now - start) / (end - start));
  return (
    <View className="flex-row items-center" style={{ gap: px(16), marginTop: short ? 0 : px(8) }}>
      <View className="flex-1 overflow-hidden rounded-full bg-black/25" style={{ height: px(10) }}>
        <View className="h-full rounded-full bg-white" style={{ width: `${100 * done}%` }} />
      </View>
      <DoorText size={px(22, 14)} weight="500" tone="white">
        {shortDuration(minutesUntil(end, now))} left
      </DoorText>
    </View>
  );
}

function ReleasedNote({ time }: { time: string }) {
  const { px, short } = useDoorLayout();
  const size = px(20, 14);
  return (
    <View
      role="status"
      className="max-w-full flex-row gap-2.5 self-start rounded-full bg-night"
      style={{
        marginTop: short ? 0 : px(8),
        paddingHorizontal: size,
        paddingVertical: short ? 1 : size / 3,
      }}
    >
      <DoorText size={size} weight="700" className="shrink-0">
        Released
      </DoorText>
      <DoorText size={size} className="shrink">
        Nobody checked in for {time}
      </DoorText>
    </View>
  );
}

export function BandDetails({ view, ink }: { view: DoorView; ink: ColourName }) {
  const { px, short, portrait } = useDoorLayout();
  const { state, current, justReleased } = view.band;
  const [title, detail] = describe(view);
  const titleSize = title.length > LONG_TITLE ? px(29, 19) : px(38, 22);
  return (
    <>
      <DoorText size={titleSize} weight="500" tone={ink} lines={short ? 1 : portrait ? 3 : 2}>
        {title}
      </DoorText>
      {detail !== '' && (
        <DoorText size={px(24, 16)} tone={ink}>
          {detail}
        </DoorText>
      )}
      {state === 'in_use' && current && <Progress meeting={current} now={view.minute} />}
      {state !== 'in_use' && justReleased && (
        <ReleasedNote time={formatTime(justReleased.start, view.schedule.settings)} />
      )}
    </>
  );
}
