import type { Booking } from '../schemas/booking';
import { lengthInMinutes, type Interval } from '../time';
import { deadlineFrom } from './deadline';
import type { RoomFacts } from './room-changes';

type Slot = Interval & { allDay: boolean };

/** The fields that start afresh whenever a booking is given a start. */
export function placedAt({ start, end, allDay }: Slot, { graceMin, now }: RoomFacts) {
  const graceFrom = Math.min(end, Math.max(start, now));
  return {
    start,
    end,
    allDay,
    calendarStart: start,
    calendarEnd: end,
    bookedMinutes: lengthInMinutes({ start, end }),
    graceFrom,
    checkInDeadline: deadlineFrom(
      { start, end, allDay, checkInDeadline: null },
      graceFrom,
      graceMin,
    ),
    receivedAt: null,
    receivedInVersion: null,
  };
}

export function newBooking(
  room: RoomFacts,
  slot: Slot,
  fields: Pick<Booking, 'source' | 'title'> & Partial<Booking>,
): Booking {
  return {
    id: room.newId(),
    orgId: room.orgId,
    roomId: room.roomId,
    state: 'scheduled',
    isPrivate: false,
    organiserName: '',
    checkedInAt: null,
    checkedOutAt: null,
    updatedAt: room.now,
    formerStart: null,
    formerEnd: null,
    externalId: null,
    seriesId: null,
    inCalendar: false,
    doorEnds: [],
    holdKey: null,
    releasedExternalId: null,
    ...placedAt(slot, room),
    ...fields,
  };
}
