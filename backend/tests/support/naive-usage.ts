// The report worked out minute by minute from stored rows, sharing no code with the product.
// It needs every time to fall on a whole minute.

const MINUTE = 60_000;
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

const wallClocks = new Map();

function wallClock(timeZone: string) {
  const two = '2-digit';
  const fields = {
    weekday: 'short',
    year: 'numeric',
    month: two,
    day: two,
    hour: two,
    minute: two,
  };
  const format = new Intl.DateTimeFormat('en', { ...fields, timeZone, hourCycle: 'h23' });
  const known = new Map();
  return (instant: number) => {
    if (!known.has(instant)) {
      const [weekday, month, day, year, hour, minute] = format.format(instant).split(/\W+/);
      known.set(instant, {
        date: `${year}-${month}-${day}`,
        time: `${hour}:${minute}`,
        weekday: WEEKDAYS.indexOf(weekday) + 1,
        hour: Number(hour),
      });
    }
    return known.get(instant);
  };
}

const minutesOf = (start: number, end: number) =>
  Array.from({ length: Math.max(0, (end - start) / MINUTE) }, (_, index) => start + index * MINUTE);

/** Gives one `{ roomId, date, field }` for each thing that counts, and for each minute. */
export function countNaively({ bookings, rooms, settings, now, from, to }) {
  const { timezone, workStart, workEnd, workDays } = settings;
  if (!wallClocks.has(timezone)) wallClocks.set(timezone, wallClock(timezone));
  const wall = wallClocks.get(timezone);
  const isWorking = (minute: number) => {
    const { weekday, time } = wall(minute);
    return workDays.includes(weekday) && workStart <= time && time < workEnd;
  };
  const marks = [];

  for (const room of rooms) {
    const mark = (field: string, instant: number, amount = 1) => {
      const { date, weekday, hour } = wall(instant);
      if (from <= date && date <= to)
        marks.push({ roomId: room.id, date, weekday, hour, field, amount });
    };
    const used = new Set<number>();
    let firstDate = wall(room.createdAt).date;

    for (const booking of bookings.filter(({ roomId }) => roomId === room.id)) {
      const { state, start, end, checkedInAt, checkedOutAt, bookedMinutes } = booking;
      const counted = (minutes: number[]) =>
        bookedMinutes >= 480 ? minutes.filter(isWorking) : minutes;
      if (checkedOutAt !== null) {
        const rest = counted(
          minutesOf(Math.max(start, checkedOutAt), start + bookedMinutes * MINUTE),
        );
        mark('endedEarlyMinutes', start, rest.length);
        if (rest.length > 0 && wall(start).date < firstDate) firstDate = wall(start).date;
      }
      if (state === 'cancelled') continue;
      if (wall(start).date < firstDate) firstDate = wall(start).date;
      if (booking.source === 'calendar' && (state !== 'scheduled' || end <= now))
        mark('bookings', start);
      if (state === 'scheduled' && end <= now) mark('unmonitored', start);
      if (state === 'auto_cancelled') {
        mark('noShows', start);
        mark('releasedMinutes', start, minutesOf(booking.checkInDeadline, end).length);
      }
      if (checkedInAt === null) continue;
      const minutes = counted(
        minutesOf(Math.max(start, checkedInAt), checkedOutAt ?? Math.min(end, now)),
      );
      for (const minute of minutes) used.add(minute);
      if (checkedOutAt === null && end > now) continue;
      mark('meetings', start);
      mark('meetingBookedMinutes', start, bookedMinutes);
      mark('meetingUsedMinutes', start, minutes.length);
      if (checkedOutAt === null) mark('noCheckOuts', start);
      if (booking.source === 'instant') mark('instantMeetings', start);
    }

    for (const minute of used) {
      mark('usedMinutes', minute);
      if (!isWorking(minute)) mark('outsideHoursMinutes', minute);
    }
    const lastDate = wall(room.deletedAt ?? now).date;
    for (const minute of minutesOf(
      Date.parse(from) - 1440 * MINUTE,
      Date.parse(to) + 2880 * MINUTE,
    )) {
      const { date } = wall(minute);
      if (firstDate <= date && date <= lastDate && isWorking(minute))
        mark('workingMinutes', minute);
    }
  }
  return marks;
}

const SUMS = [
  ...['usedMinutes', 'workingMinutes', 'outsideHoursMinutes', 'bookings', 'noShows', 'unmonitored'],
  ...['meetings', 'instantMeetings', 'noCheckOuts', 'meetingBookedMinutes', 'meetingUsedMinutes'],
  ...['releasedMinutes', 'endedEarlyMinutes'],
];

export function naiveFigures(marks) {
  const sums = Object.fromEntries(SUMS.map((field) => [field, 0]));
  for (const { field, amount } of marks) sums[field] += amount;
  const ratio = (part: number, whole: number) => (whole === 0 ? null : part / whole);
  return {
    ...sums,
    utilisation: ratio(sums.usedMinutes, sums.workingMinutes),
    noShowRate: ratio(sums.noShows, sums.bookings),
    monitoredNoShowRate: ratio(sums.noShows, sums.bookings - sums.unmonitored),
    avgBookedMinutes: ratio(sums.meetingBookedMinutes, sums.meetings),
    avgUsedMinutes: ratio(sums.meetingUsedMinutes, sums.meetings),
    givenBackMinutes: sums.releasedMinutes + sums.endedEarlyMinutes,
  };
}
