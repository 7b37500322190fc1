import { blocksRoom } from '@doorplate/core';
import { View } from 'react-native';
import type { DoorView } from '@/stores/door/door-view';
import { useColours } from '@/theme';
import { BAND_LOOKS } from '../band/band-looks';
import { DoorText } from '../door-text';
import { bookingTimes } from '../wording';
import type { Block } from './day-plan';

const PAST = { fill: 'raised', ink: 'quiet' } as const;
const AHEAD = { fill: undefined, ink: 'white' } as const;

interface Props {
  block: Block;
  view: DoorView;
  top: number;
  height: number;
  /** Where the timeline is scrolled to. A long booking keeps its title below this. */
  visibleFrom: number;
  size: number;
}

export function TimelineBlock({ block, view, top, height, visibleFrom, size }: Props) {
  const { booking, lane, lanes } = block;
  const { band, minute, schedule } = view;
  const isPast = !blocksRoom(booking) || booking.end <= minute;
  const isCurrent = booking.id === band.current?.id;
  const { fill, ink } = isCurrent ? BAND_LOOKS[band.state] : isPast ? PAST : AHEAD;
  const times = bookingTimes(booking, minute, schedule.settings);

  const colours = useColours();
  const line = Math.round(size * 1.25);
  const spare = height - 2 - line;
  const padding = Math.min(4, spare / 2);
  const scrolledOff = Math.max(0, Math.min(visibleFrom - top, spare - 2 * padding));
  const lines = 1 + Math.max(0, Math.floor((spare - scrolledOff - 2 * padding) / line));
  return (
    <View
      accessible
      role="img"
      aria-label={`${booking.title}, ${times}`}
      className="absolute pr-0.5"
      style={{ top: top + 1, left: `${(100 * lane) / lanes}%`, width: `${100 / lanes}%` }}
    >
      <View
        className={`overflow-hidden rounded-md bg-slate-600 ${lanes > 2 ? 'px-1' : 'px-2'}`}
        style={{
          height: Math.max(3, height - 2),
          paddingTop: Math.max(0, padding + scrolledOff),
          ...(fill && { backgroundColor: colours[fill] }),
        }}
      >
        {spare >= 0 && (
          <DoorText
            size={size}
            weight="600"
            tone={ink}
            lines={lanes === 2 ? lines : 1}
            allowFontScaling={false}
          >
            {booking.title}
          </DoorText>
        )}
        {lanes === 1 && lines > 1 && (
          <DoorText size={size - 1} tone={ink} allowFontScaling={false}>
            {times}
          </DoorText>
        )}
      </View>
    </View>
  );
}
