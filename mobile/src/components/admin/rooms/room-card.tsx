import {
  BAND_LABELS,
  formatTime,
  formatTimeRange,
  type BandState,
  type ClockStyle,
  type LiveRoom,
} from '@doorplate/core';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Users from 'lucide-react-native/icons/users';
import UsersRound from 'lucide-react-native/icons/users-round';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo } from 'react';
import { Badge, type Mood } from '@/components/ui/badge';
import { Icon, type Glyph } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { ListCard } from '../list-card';

const BADGES: Record<BandState, { mood: Mood; icon: Glyph }> = {
  vacant: { mood: 'good', icon: DoorOpen },
  awaiting_check_in: { mood: 'warn', icon: Hourglass },
  in_use: { mood: 'bad', icon: UsersRound },
  out_of_service: { mood: 'quiet', icon: Wrench },
  unavailable: { mood: 'quiet', icon: CalendarOff },
};

const NOT_RELEASED = {
  inactive: 'Not active: bookings are not released',
  no_tablet: 'No tablet paired: bookings are not released',
  tablet_offline: 'Tablet offline: bookings are not released',
};

function summary({ state, current, next }: LiveRoom, clock: ClockStyle): string {
  if (state === 'out_of_service') return 'Its door offers no actions';
  if (state === 'unavailable') return 'Its calendar has not been read. See Settings.';
  if (!current)
    return next ? `Free until ${formatTime(next.start, clock)}` : 'No further bookings today';
  if (current.allDay) return `${current.title} · all day`;
  const when =
    state === 'in_use'
      ? `until ${formatTime(current.end, clock)}`
      : formatTimeRange(current, clock);
  return `${current.title} · ${when}`;
}

interface Props {
  room: LiveRoom;
  clock: ClockStyle;
  onOpen: (room: LiveRoom) => void;
}

export const RoomCard = memo(function RoomCard({ room, clock, onOpen }: Props) {
  const state = BAND_LABELS[room.state];
  return (
    <ListCard
      title={room.name}
      beside={
        <>
          <Icon glyph={Users} size={15} tone="quiet" />
          <Text variant="caption" tone="quiet">
            {room.capacity}
          </Text>
        </>
      }
      state={state}
      badge={<Badge label={state} {...BADGES[room.state]} />}
      lines={[summary(room, clock)]}
      warning={room.cannotRelease && NOT_RELEASED[room.cannotRelease]}
      onPress={() => onOpen(room)}
    />
  );
});
