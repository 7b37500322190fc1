import {
  byStart,
  daysAround,
  HOUR,
  instantAt,
  localDate,
  overlaps,
  type DoorBooking,
  type Interval,
  type Schedule,
} from '@doorplate/core';

export interface Block extends Interval {
  booking: DoorBooking;
  /** Overlapping bookings stand side by side. */
  lane: number;
  lanes: number;
}

function inLanes(blocks: Block[]): Block[] {
  let group: Block[] = [];
  for (const block of blocks) {
    const beside = group.filter((other) => overlaps(other, block));
    if (beside.length === 0) group = [];
    while (beside.some(({ lane }) => lane === block.lane)) block.lane++;
    group.push(block);
    const lanes = 1 + Math.max(...group.map(({ lane }) => lane));
    for (const member of group) member.lanes = lanes;
  }
  return blocks;
}

/** Today's working hours, widened to whole hours that hold the present and every booking. */
export function planDay({ bookings, settings }: Schedule, now: number) {
  const { timezone, workStart, workEnd } = settings;
  const today = daysAround(now, timezone);
  const shown = bookings
    .filter((booking) => booking.state !== 'auto_cancelled' && overlaps(booking, today))
    .sort(byStart);

  const moments = [
    ...[workStart, workEnd].map((time) => instantAt(localDate(now, timezone), time, timezone)),
    ...shown.flatMap(({ allDay, start, end }) => (allDay ? [] : [start, end])),
    now,
    now + HOUR / 2,
  ];
  // Hours are counted from midnight, so a day of 23 or 25 of them is drawn at its true length.
  const hourOf = (moment: number) =>
    (Math.min(today.end, Math.max(today.start, moment)) - today.start) / HOUR;
  const start = today.start + HOUR * Math.floor(hourOf(Math.min(...moments)));
  const end = today.start + HOUR * Math.ceil(hourOf(Math.max(...moments)));

  const blocks = shown.map((booking) => ({
    booking,
    start: Math.max(start, booking.start),
    end: Math.min(end, booking.end),
    lane: 0,
    lanes: 1,
  }));
  const hours = Array.from({ length: (end - start) / HOUR + 1 }, (_, hour) => start + hour * HOUR);
  return { start, end, hours, blocks: inLanes(blocks) };
}
