import {
  formatDate,
  formatTime,
  formatTimeRange,
  localDate,
  MINUTE,
  type ClockStyle,
} from '@doorplate/core';
import type { BookingStory } from '@doorplate/core/usage';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Loaded } from '@/components/admin/loaded';
import { useOrganisation } from '@/components/admin/organisation';
import { formatMoment } from '@/components/admin/wording';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useBookingStory } from '@/hooks/use-reports';
import { duration } from '../format';
import { EventMark } from './event-row';
import { detailOf, EVENT_LOOKS, type EventLook } from './event-wording';

interface Step extends EventLook {
  time?: string;
  notes: (string | null | false)[];
}

function stepsOf({ booking, events }: BookingStory, clock: ClockStyle): Step[] {
  const { start, bookedMinutes, organiserName } = booking;
  const isOnItsDay = (at: number) =>
    localDate(at, clock.timezone) === localDate(start, clock.timezone);
  const timeOf = (at: number) =>
    isOnItsDay(at) ? formatTime(at, clock) : formatMoment(at, start, clock);

  const steps: Step[] = events.map((event) => ({
    ...EVENT_LOOKS[event.type],
    time: timeOf(event.at),
    notes: [
      detailOf(event, clock),
      event.deviceLabel,
      event.arrivedLate &&
        `The tablet was offline, and this arrived at ${timeOf(event.receivedAt)}`,
    ],
  }));
  if (booking.source === 'calendar') {
    const booked = formatTimeRange({ start, end: start + bookedMinutes * MINUTE }, clock);
    const notes = [
      booking.allDay ? 'All day' : `${booked}, ${duration(bookedMinutes)}`,
      organiserName && `Organiser: ${organiserName}`,
    ];
    steps.unshift({ name: 'Booked in the calendar', icon: CalendarCheck, mood: 'quiet', notes });
  }
  if (booking.state === 'completed' && booking.checkedOutAt === null) {
    const name = 'Ended with no check-out';
    const notes = ['Counted as used until its end'];
    steps.push({ name, icon: Hourglass, mood: 'quiet', time: timeOf(booking.end), notes });
  }
  return steps;
}

function Story({ story }: { story: BookingStory }) {
  const clock = useOrganisation();
  const steps = stepsOf(story, clock);
  const day = formatDate(localDate(story.booking.start, clock.timezone), 'dddd D MMMM YYYY');
  return (
    <>
      <Text tone="quiet">{[story.events[0]?.roomName, day].filter(Boolean).join(' · ')}</Text>
      <View role="list">
        {steps.map((step, index) => (
          <View key={index} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <EventMark {...step} />
              {index < steps.length - 1 && <View className="w-0.5 grow bg-line" />}
            </View>
            <View className="flex-1 gap-0.5 pb-5 pt-1.5">
              <Text variant="label">{step.name}</Text>
              {step.notes.filter(Boolean).map((note) => (
                <Text key={String(note)} variant="caption" tone="quiet">
                  {note}
                </Text>
              ))}
            </View>
            <Text variant="label" className="pt-1.5">
              {step.time}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

export function StorySheet({ bookingId, onClose }: { bookingId: string; onClose: () => void }) {
  const query = useBookingStory(bookingId);
  return (
    <Sheet title={query.data?.booking.title ?? 'Booking'} onClose={onClose}>
      <Loaded query={query} what="the booking">
        {(story) => <Story story={story} />}
      </Loaded>
    </Sheet>
  );
}
