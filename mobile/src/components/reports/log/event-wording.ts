import { formatTime, type ClockStyle, type RoomEventType } from '@doorplate/core';
import type { LoggedEvent } from '@doorplate/core/usage';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Zap from 'lucide-react-native/icons/zap';
import type { Mood } from '@/components/ui/badge';
import type { Glyph } from '@/components/ui/icon';

export interface EventLook {
  name: string;
  icon: Glyph;
  mood: Mood;
}

export const EVENT_LOOKS: Record<RoomEventType, EventLook> = {
  check_in: { name: 'Checked in', icon: LogIn, mood: 'good' },
  check_out: { name: 'Checked out', icon: LogOut, mood: 'quiet' },
  instant_book: { name: 'Booked at the door', icon: Zap, mood: 'good' },
  extend: { name: 'Extended', icon: ClockPlus, mood: 'warn' },
  auto_cancel: { name: 'Released as a no-show', icon: CalendarX, mood: 'bad' },
  alarm_fired: { name: 'End alarm rang', icon: BellRing, mood: 'quiet' },
  release_undone: { name: 'Release undone', icon: Undo2, mood: 'warn' },
  clash: { name: 'Clash', icon: TriangleAlert, mood: 'bad' },
};

const REASONS = {
  late_check_in: 'A check-in made in time arrived after the release',
  changed_by_organiser: 'The organiser had already moved or deleted the meeting',
};

/** What there is to say beyond the event's name. */
export function detailOf({ type, detail }: LoggedEvent, clock: ClockStyle): string | null {
  const [end, previousEnd] = [detail.end, detail.previousEnd].map(
    (instant) => instant && formatTime(Date.parse(instant), clock),
  );
  if (detail.reason) return REASONS[detail.reason];
  if (type === 'auto_cancel') return 'Nobody checked in before the deadline';
  if (type === 'clash') return 'Another booking had taken the room since the release';
  if (type === 'check_out') return end === previousEnd ? null : `Was due to end at ${previousEnd}`;
  if (type === 'extend') return `From ${previousEnd} to ${end}`;
  if (type === 'alarm_fired') return `For the end at ${end}`;
  return end ? `Until ${end}` : null;
}
