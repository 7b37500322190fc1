import { addDays, formatDate, weekday } from '@doorplate/core';
import { ratioOf, type DayUsage } from '@doorplate/core/usage';
import { startOfMonth } from '../filters/periods';
import { formatRange } from '../format';

const UNITS = [
  { name: 'day', upToDays: 14, label: 'ddd D', startOf: (date: string) => date },
  {
    name: 'week',
    upToDays: 120,
    label: 'D MMM',
    startOf: (date: string) => addDays(date, 1 - weekday(date)),
  },
];
const MONTHS = { name: 'month', label: 'MMM ’YY', startOf: startOfMonth };

/** The days in groups that are few enough for bars. Ratios come from each group's sums. */
export function stretchesOf(days: DayUsage[]) {
  const unit = UNITS.find(({ upToDays }) => days.length <= upToDays) ?? MONTHS;
  const groups = new Map<string, { from: string; to: string; days: DayUsage[] }>();
  for (const day of days) {
    const key = unit.startOf(day.date);
    const { from, days: earlier } = groups.get(key) ?? { from: day.date, days: [] };
    groups.set(key, { from, to: day.date, days: [...earlier, day] });
  }
  const stretches = [...groups.values()].map((group) => {
    const sum = (of: (day: DayUsage) => number) =>
      group.days.reduce((all, day) => all + of(day), 0);
    const noShows = sum((day) => day.noShows);
    const bookings = sum((day) => day.bookings);
    const meetings = sum((day) => day.meetings);
    return {
      label: formatDate(group.from, unit.label),
      name: formatRange(group),
      noShows,
      bookings,
      meetings,
      noShowRate: ratioOf(noShows, bookings),
      avgBookedMinutes: ratioOf(
        sum((day) => day.meetingBookedMinutes),
        meetings,
      ),
      avgUsedMinutes: ratioOf(
        sum((day) => day.meetingUsedMinutes),
        meetings,
      ),
    };
  });
  return { unit: unit.name, stretches };
}
