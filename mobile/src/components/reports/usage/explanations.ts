import type { OrganisationSettings } from '@doorplate/core';
import { FEWEST_REPEAT_NO_SHOWS, type UsageFigures } from '@doorplate/core/usage';
import { formatDays } from '@/components/admin/wording';
import { duration, minutes, percent, whole } from '../format';

type Term = [value: string, meaning: string];

/** Two terms, and what they make. */
export interface Sum {
  terms: [Term, Term];
  sign: '÷' | '+' | 'of';
  result?: Term;
}

export interface Explanation {
  title: string;
  sums: Sum[];
  notes: string[];
}

const divided = (top: Term, bottom: Term, result: Term): Sum => ({
  terms: [top, bottom],
  sign: '÷',
  result,
});
const partOf = (part: Term, all: Term): Sum => ({ terms: [part, all], sign: 'of' });

const noShowSum = (f: UsageFigures) =>
  divided(
    [whole(f.noShows), 'released'],
    [whole(f.bookings), 'bookings'],
    [percent(f.noShowRate), 'no-show rate'],
  );

const monitoredSum = (f: UsageFigures) =>
  divided(
    [whole(f.noShows), 'released'],
    [whole(f.bookings - f.unmonitored), 'monitored bookings'],
    [percent(f.monitoredNoShowRate), 'without the unmonitored'],
  );

const workingHours = ({ workStart, workEnd, workDays }: OrganisationSettings) =>
  `${workStart}–${workEnd}, ${formatDays(workDays)}`;

export const EXPLANATIONS = {
  utilisation: (f, settings) => ({
    title: 'Utilisation',
    sums: [
      divided(
        [whole(f.usedMinutes), 'used minutes'],
        [whole(f.workingMinutes), 'working minutes'],
        [percent(f.utilisation), 'utilisation'],
      ),
    ],
    notes: [
      'A room is used from check-in, or the booking’s start if that is later, until check-out or the booking’s end. Overlapping meetings count once.',
      `Working minutes are ${workingHours(settings)}, for each day that a room existed. All of today is included, so today reads low until it is over.`,
    ],
  }),
  noShows: (f) => ({
    title: 'No-show rate',
    sums: f.unmonitored > 0 ? [noShowSum(f), monitoredSum(f)] : [noShowSum(f)],
    notes: [
      'A no-show is a booking that was released because nobody checked in before the deadline.',
      'Calendar bookings count once they are checked in, released or over. Cancelled bookings and those made at the door are left out.',
    ],
  }),
  lengths: (f) => {
    const meetings: Term = [whole(f.meetings), 'meetings'];
    return {
      title: 'Booked and used',
      sums: [
        divided([whole(f.meetingBookedMinutes), 'booked minutes'], meetings, [
          minutes(f.avgBookedMinutes),
          'average booked',
        ]),
        divided([whole(f.meetingUsedMinutes), 'used minutes'], meetings, [
          minutes(f.avgUsedMinutes),
          'average used',
        ]),
      ],
      notes: [
        'Both cover the same meetings: those that were checked in and have finished. Booked is the length before anyone extended or ended it at the door.',
        'A booking of 8 hours or more counts as used during working hours only.',
      ],
    };
  },
  givenBack: (f) => ({
    title: 'Hours given back',
    sums: [
      {
        terms: [
          [duration(f.releasedMinutes), 'by releases'],
          [duration(f.endedEarlyMinutes), 'by early ends'],
        ],
        sign: '+',
        result: [duration(f.givenBackMinutes), 'given back'],
      },
    ],
    notes: [
      'Booked time that became free for others: from a no-show’s check-in deadline to its end, and from an early end to the end that was booked.',
    ],
  }),
  unmonitored: (f) => ({
    title: 'Unmonitored bookings',
    sums: [
      partOf([whole(f.unmonitored), 'unmonitored'], [whole(f.bookings), 'bookings']),
      monitoredSum(f),
    ],
    notes: [
      'These ended with no check-in, and could not be judged: the room had no working tablet for the whole grace period, or the booking was 8 hours or longer.',
      'They count as neither use nor no-shows, so true use may be higher than shown.',
    ],
  }),
  noCheckOuts: (f) => ({
    title: 'Meetings with no check-out',
    sums: [
      partOf([whole(f.noCheckOuts), 'with no check-out'], [whole(f.meetings), 'finished meetings']),
    ],
    notes: [
      'Nobody tapped End meeting, so these count as used until their end. If people left earlier, true use is lower than shown.',
    ],
  }),
  outsideHours: (f, settings) => ({
    title: 'Use outside working hours',
    sums: [
      partOf(
        [whole(f.outsideHoursMinutes), 'minutes outside'],
        [whole(f.usedMinutes), 'used minutes'],
      ),
    ],
    notes: [
      `Working hours are ${workingHours(settings)}. Use outside them counts towards utilisation, which can therefore pass 100%.`,
    ],
  }),
  instant: (f) => ({
    title: 'Booked at the door',
    sums: [
      partOf(
        [whole(f.instantMeetings), 'booked at the door'],
        [whole(f.meetings), 'finished meetings'],
      ),
    ],
    notes: ['These began with Use now. They count as use, and play no part in the no-show rate.'],
  }),
  busyHours: () => ({
    title: 'Busy hours',
    sums: [],
    notes: [
      'Each cell is the share of room time that was used in that hour, over all such weekdays in the period. Tap one for its minutes.',
      'Hours near 100% call for more rooms. If people cannot find a room while the cells stay low, look at no-shows and at meetings booked longer than they run.',
    ],
  }),
  repeatNoShows: () => ({
    title: 'Repeat no-shows',
    sums: [],
    notes: [
      `Recurring meetings that were released ${FEWEST_REPEAT_NO_SHOWS} or more times in one room in this period.`,
      'Wasted time is the booked length of those occurrences, which nobody else could plan to use. Ask the organiser to take the room off the series.',
    ],
  }),
} satisfies Record<string, (figures: UsageFigures, settings: OrganisationSettings) => Explanation>;

export type Topic = keyof typeof EXPLANATIONS;
