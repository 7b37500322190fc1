import {
  addDays,
  completedIfOver,
  decideDoorEvent,
  instantAt,
  isRefusal,
  localDate,
  MINUTE,
  newBooking,
  publicTitle,
  weekday,
  type Booking,
  type LogEntry,
  type Organisation,
  type RoomFacts,
} from '@doorplate/core';
import { randomUUID } from 'node:crypto';
import type { Context } from '../backend/src/context';
import { bookingToRow } from '../backend/src/db/rows';
import { loadOrganisation, organisationIds } from '../backend/src/services/organisations';
import { finishRebuild, orderRebuild } from '../backend/src/services/reports/rebuild';
import { insertMany, withoutIndexes } from './bulk-load';
import { madeUpMeeting, madeUpWeek, oneOf, seededRandom, type Random } from './habits';

type Slot = ReturnType<typeof madeUpWeek>[number][number];

/** What people do at the door, judged by the real rules. */
function attend(booked: Booking, room: RoomFacts, random: Random) {
  let booking = booked;
  const log: LogEntry[] = [];
  function tap(type, at: number, fields = {}) {
    const event = { id: randomUUID(), type, at, bookingId: booking.id, ...fields };
    const changes = decideDoorEvent(event, { ...room, now: at, bookings: [booking] });
    if (isRefusal(changes)) throw new Error(`A made-up ${type} was refused: ${changes.refused}`);
    booking = changes.bookings[0] ?? booking;
    log.push(...changes.log);
  }
  const upTo = (minutes: number) => Math.floor(random() * minutes * MINUTE);

  if (booking.source === 'instant') {
    const detail = { end: new Date(booking.end).toISOString() };
    log.push({ type: 'instant_book', at: booking.start, bookingId: booking.id, detail });
  } else tap('check_in', booking.start - 4 * MINUTE + upTo(9));
  if (booking.bookedMinutes <= 45 && random() < 0.15) {
    tap('alarm_fired', booking.end - 5 * MINUTE, { end: booking.end });
    tap('extend', booking.end - 4 * MINUTE, { end: booking.end + 15 * MINUTE });
  }
  const leftAt = booking.end - 1 - upTo(random() < 0.6 ? 4 : 0.4 * booked.bookedMinutes);
  const alarmAt = booking.end - 5 * MINUTE;
  if (alarmAt < leftAt) tap('alarm_fired', alarmAt, { end: booking.end });
  if (random() < 0.85) tap('check_out', leftAt);
  return { booking: completedIfOver(booking, Infinity), log };
}

function playOut(slot: Slot, start: number, room: RoomFacts, random: Random, onlyBooked: boolean) {
  const times = { start, end: start + oneOf(random, slot.lengths) * MINUTE, allDay: false };
  if (!onlyBooked && !slot.weekly && random() < 0.12) {
    const atDoor = { state: 'checked_in', checkedInAt: start, checkInDeadline: null } as const;
    const instant = { source: 'instant', title: 'Instant meeting', ...atDoor } as const;
    return attend(newBooking(room, times, instant), room, random);
  }
  const meeting = slot.weekly ?? madeUpMeeting(random);
  const booking = newBooking(room, times, {
    source: 'calendar',
    title: publicTitle(meeting),
    isPrivate: meeting.private,
    organiserName: meeting.organiser,
    seriesId: slot.weekly?.seriesId ?? null,
    receivedAt: room.now,
  });
  if (random() < 0.01) return { booking, log: [] };
  if (random() >= slot.noShowRate) return attend(booking, room, random);
  const release = { type: 'auto_cancel', at: booking.checkInDeadline, bookingId: booking.id };
  return { booking: { ...booking, state: 'auto_cancelled' }, log: [release] };
}

export interface HistoryOptions {
  days: number;
  /** Exactly this many calendar bookings in each room on each weekday, up to 9. */
  bookingsPerDay?: number;
  seed?: number;
}

/** The rows of each day, oldest first. */
function* madeUpDays(org: Organisation, doors, until: number, options: HistoryOptions) {
  const { days, bookingsPerDay, seed = 1 } = options;
  const { id: orgId, timezone, defaultGraceMin: graceMin } = org;
  const random = seededRandom(seed);
  const rooms = doors.map((door) => ({ ...door, week: madeUpWeek(random) }));
  const slotsOf = (day: Slot[] = []) =>
    bookingsPerDay
      ? day.toSorted((a, b) => b.demand - a.demand).slice(0, bookingsPerDay)
      : day.filter(({ demand }) => random() < demand);
  for (let daysAgo = days; daysAgo >= (bookingsPerDay ? 1 : 0); daysAgo--) {
    const date = addDays(localDate(until, timezone), -daysAgo);
    const bookings = [];
    const events = [];
    for (const { id: roomId, week, deviceId } of rooms) {
      const now = instantAt(date, '00:00', timezone);
      const room = { orgId, roomId, active: true, graceMin, bookings: [], now, newId: randomUUID };
      for (const slot of slotsOf(week[weekday(date) - 1])) {
        const start = instantAt(date, slot.time, timezone);
        if (start + 60 * MINUTE > until) continue;
        const { booking, log } = playOut(slot, start, room, random, Boolean(bookingsPerDay));
        bookings.push(bookingToRow(booking));
        for (const { type, at, bookingId, detail = {} } of log) {
          const fromTablet = type !== 'auto_cancel';
          const wasOffline = fromTablet && type !== 'instant_book' && random() < 0.02;
          events.push({
            id: randomUUID(),
            type,
            at,
            bookingId,
            orgId,
            roomId,
            deviceId: fromTablet ? deviceId : null,
            receivedAt: at + (wasOffline ? 4 * MINUTE : 0),
            detail: JSON.stringify(detail),
          });
        }
      }
    }
    yield { bookings, events };
  }
}

/**
 * Gives every room of the organisation a made-up past, with its log and summaries. With
 * `bookingsPerDay` it ends yesterday, and otherwise with the last hour that is over.
 */
export async function addHistory(context: Context, options: HistoryOptions) {
  const { db, clock } = context;
  const [orgId] = await organisationIds(db);
  const org = await loadOrganisation(db, orgId);
  const rooms = (await db.selectFrom('rooms').select(['id', 'name']).orderBy('name').execute()).map(
    (room) => ({ ...room, deviceId: randomUUID() }),
  );
  // Tablets that have since been unpaired, so that the log has names for them.
  const tablets = rooms.map(({ deviceId: id, name }) => ({
    id,
    orgId,
    label: `${name} door`,
    deviceSecretHash: id,
  }));
  const made = { bookings: 0, events: 0 };
  await db.transaction().execute(async (trx) => {
    await insertMany(trx, 'devices', tablets);
    await withoutIndexes(trx, ['bookings', 'room_events'], async () => {
      for (const { bookings, events } of madeUpDays(org, rooms, clock.now(), options)) {
        await insertMany(trx, 'bookings', bookings);
        await insertMany(trx, 'room_events', events);
        made.bookings += bookings.length;
        made.events += events.length;
      }
    });
    await orderRebuild(trx, orgId);
  });
  await finishRebuild(context, orgId);
  return made;
}
