import {
  blocksRoom,
  faultHiding,
  isEntryOf,
  isSameSlot,
  noChanges,
  sameSecond,
  type Booking,
  type CalendarEntry,
  type RoomChanges,
} from '@doorplate/core';
import type { Context } from '../../context';
import { flag } from '../../db/rows';
import type { Row } from '../../db/tables';
import { changeRoom } from '../room-transaction';
import { findBooking } from '../schedule';
import { importWindow } from './import';
import {
  GroupwareError,
  type CalendarWriter,
  type Provider,
  type RoomCalendar,
} from './providers/provider';

// Carries out one queued write. Each reads the calendar again first, so it is safe to repeat after
// a crash or a lost reply, and gives way to whatever the organiser has done since.

export interface WriteAttempt {
  context: Context;
  write: Row<'calendar_writes'>;
  booking: Booking;
  provider: Provider;
  writer: CalendarWriter;
  calendar: RoomCalendar;
}

const RELEASE_REASONS = {
  noShow: 'The room was released because nobody checked in at its door.',
  givenBack: 'The room was given back at its door before the meeting started.',
};

async function readAgain(
  { context, provider, calendar, booking }: WriteAttempt,
  link: Pick<Booking, 'externalId' | 'holdKey'>,
): Promise<CalendarEntry | undefined> {
  // The import's own window, so that entries get the ids that the import gave them.
  const { start, end } = importWindow(context.clock.now(), calendar.zone);
  const window = { start: Math.min(start, booking.calendarStart), end };
  const read = await provider.read(calendar, window);
  const entry = read.entries.find((each) => isEntryOf(link, each));
  const fault = faultHiding({ externalId: link.externalId, seriesId: booking.seriesId }, read);
  if (!entry && fault) throw new GroupwareError('bad_reply', fault.reason);
  return entry;
}

/** Changes the booking as it stands now, since it may have moved on while we talked to the groupware. */
function amend(
  { context, write }: Pick<WriteAttempt, 'context' | 'write'>,
  decide: (booking: Booking, now: number) => Partial<RoomChanges>,
) {
  return changeRoom(context, write.roomId, async (locked) => {
    const booking = await findBooking(locked.trx, write.roomId, write.bookingId);
    if (booking) await locked.save({ ...noChanges(), ...decide(booking, locked.now) }, [booking]);
  });
}

/** The meeting had been moved or deleted, so it was no no-show. */
const withdrawNoShow = (attempt: WriteAttempt) =>
  amend(attempt, (booking, now) => {
    if (booking.state !== 'auto_cancelled') return {};
    const detail = { reason: 'changed_by_organiser' } as const;
    return {
      bookings: [{ ...booking, state: 'cancelled', inCalendar: false }],
      log: [{ type: 'release_undone', at: now, bookingId: booking.id, detail }],
    };
  });

/** From here on the booking stands for this entry, like any imported one, and awaits no hold. */
const adoptEntry = (attempt: WriteAttempt, { externalId, end }: CalendarEntry) =>
  amend(attempt, (booking) => {
    const adopted = { externalId, inCalendar: true, holdKey: null, releasedExternalId: null };
    return { bookings: [{ ...booking, ...adopted, calendarEnd: end }] };
  });

/** A crash after this point must not make the entry's absence look like the organiser's doing. */
async function send({ context: { db }, write }: WriteAttempt, call: () => Promise<void>) {
  const note = (mayHaveLanded: boolean) =>
    db
      .updateTable('calendar_writes')
      .set({ mayHaveLanded: flag(mayHaveLanded) })
      .where('id', '=', write.id)
      .execute();
  await note(true);
  try {
    await call();
  } catch (error) {
    const isUncertain =
      !(error instanceof GroupwareError) || ['unreachable', 'bad_reply'].includes(error.fault);
    if (!isUncertain) await note(write.mayHaveLanded === 1);
    throw error;
  }
}

async function release(attempt: WriteAttempt): Promise<void> {
  const { context, write, writer, calendar } = attempt;
  const entry = await readAgain(attempt, write);
  if (!entry) return write.mayHaveLanded ? undefined : withdrawNoShow(attempt);

  // A check-in may have arrived while the calendar was being read.
  const booking = (await findBooking(context.db, write.roomId, write.bookingId)) ?? attempt.booking;
  const isOurs = write.holdKey !== null;
  if (!isOurs && booking.releasedExternalId === entry.externalId) {
    // The release was undone before it reached the calendar, so the meeting needs no new hold.
    return sameSecond(entry.start, write.start) ? adoptEntry(attempt, entry) : undefined;
  }
  if (!isSameSlot(booking, entry)) return withdrawNoShow(attempt);
  // It had left the calendar, so the organiser has put it back.
  if (booking.holdKey === null && !booking.inCalendar) return;
  if (context.clock.now() >= write.end) return;
  // A hold that shows up again after this was put back by somebody, and is not just late.
  if (isOurs && booking.holdKey !== null) await adoptEntry(attempt, entry);
  const reason = RELEASE_REASONS[booking.state === 'cancelled' ? 'givenBack' : 'noShow'];
  await send(attempt, () => writer.release(calendar, entry, { reason, isOurs }));
}

async function changeEnd(attempt: WriteAttempt): Promise<void> {
  const { write, booking, writer, calendar } = attempt;
  const isSuperseded = write.end !== booking.end;
  if (isSuperseded) return;
  const entry = await readAgain(attempt, booking);
  if (!entry || !isSameSlot(booking, entry) || sameSecond(entry.end, write.end)) return;
  await writer.changeEnd(calendar, entry, write.end);
}

async function create(attempt: WriteAttempt): Promise<void> {
  const { write, booking, writer, calendar } = attempt;
  const { holdKey: key, start, end } = write;
  if (key === null || booking.holdKey !== key) return;
  const { title, isPrivate } = booking;
  const externalId = await writer.create(calendar, { key, start, end, title, isPrivate });
  await amend(attempt, (current) => ({
    bookings: current.holdKey === key ? [{ ...current, externalId }] : [],
  }));
}

/** For a release that the groupware accepted, when no read could confirm it. */
export const assumeEntryGone = (context: Context, write: Row<'calendar_writes'>) =>
  amend({ context, write }, (booking) => ({
    bookings: blocksRoom(booking) ? [] : [{ ...booking, inCalendar: false }],
  }));

const WRITES = { release, change_end: changeEnd, create };

export const carryOut = (attempt: WriteAttempt): Promise<void> =>
  WRITES[attempt.write.kind](attempt);
