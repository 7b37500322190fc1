import { formatDate } from '@doorplate/core';
import type { UsageReport } from '@doorplate/core/usage';
import { useMemo, type ReactNode } from 'react';
import { Chart } from '@/components/charts/chart';
import type { ChartSpec } from '@/components/charts/options';
import { useColours } from '@/theme';
import type { Palette } from '@/theme/tokens';
import { amount, minutes, percent, whole } from '../format';
import type { Topic } from './explanations';
import { Panel } from './panel';
import { stretchesOf } from './stretches';

interface Drawing {
  title: string;
  note: string;
  topic: Topic;
  /** Null when there is nothing to draw. */
  spec: ChartSpec | null;
}
type Draw = (report: UsageReport, colours: Palette) => Drawing;

const tips = (lines: string[][]) => (index: number) => lines[index]?.join('\n') ?? '';

export const dailyUtilisation: Draw = (report, colours) => {
  const about = { title: 'Daily utilisation', topic: 'utilisation' } as const;
  const days = report.days.filter(({ utilisation }) => utilisation !== null);
  const [busiest] = [...days].sort((a, b) => (b.utilisation ?? 0) - (a.utilisation ?? 0));
  if (!busiest) return { ...about, note: 'No working days in this period', spec: null };
  const label = report.days.length > 366 ? 'D MMM ’YY' : 'D MMM';
  return {
    ...about,
    note: `Highest on ${formatDate(busiest.date)}: ${percent(busiest.utilisation)}`,
    spec: {
      kind: 'line',
      categories: days.map(({ date }) => formatDate(date, label)),
      series: [
        { name: 'Utilisation', colour: colours.accent, values: days.map((day) => day.utilisation) },
      ],
      format: percent,
      fullScale: 1,
      explain: tips(
        days.map((day) => [
          `${formatDate(day.date)}: ${percent(day.utilisation)}`,
          `${whole(day.usedMinutes)} of ${amount(day.workingMinutes, 'working minute')}`,
        ]),
      ),
    },
  };
};

const NO_SHOW_BLUE = '#3b82f6';

export const noShowRates: Draw = ({ days, totals }) => {
  const { unit, stretches } = stretchesOf(days);
  const about = { title: `No-show rate by ${unit}`, topic: 'noShows' } as const;
  if (totals.bookings === 0)
    return { ...about, note: 'No calendar bookings in this period', spec: null };
  return {
    ...about,
    note: `${whole(totals.noShows)} of ${amount(totals.bookings, 'booking')} released`,
    spec: {
      kind: 'columns',
      categories: stretches.map(({ label }) => label),
      series: [
        {
          name: 'No-shows',
          colour: NO_SHOW_BLUE,
          values: stretches.map((each) => each.noShowRate),
        },
      ],
      format: percent,
      explain: tips(
        stretches.map((each) => [
          `${each.name}: ${percent(each.noShowRate)}`,
          `${whole(each.noShows)} of ${amount(each.bookings, 'booking')}`,
        ]),
      ),
    },
  };
};

const MOST_BARS = 6;

type Lengths = Pick<UsageReport['totals'], 'avgBookedMinutes' | 'avgUsedMinutes'>;
const gapOf = (each: Lengths) => (each.avgBookedMinutes ?? 0) - (each.avgUsedMinutes ?? 0);

/** Compares rooms, or follows a single room over time. */
export const bookedAndUsed: Draw = (report, colours) => {
  const about = { title: 'Average booked versus used minutes', topic: 'lengths' } as const;
  const rooms = report.rooms.filter(({ meetings }) => meetings > 0);
  if (rooms.length === 0)
    return { ...about, note: 'No finished meetings in this period', spec: null };
  const { unit, stretches } = stretchesOf(report.days);
  const widest = rooms.sort((a, b) => gapOf(b) - gapOf(a)).slice(0, MOST_BARS);
  const byRoom = rooms.length > 1;
  const items = byRoom ? widest.map((room) => ({ ...room, label: room.name })) : stretches;
  const order =
    rooms.length > MOST_BARS ? `The ${MOST_BARS} rooms with the widest gap` : 'Widest gap first';
  return {
    ...about,
    note: byRoom ? order : `Per meeting, by ${unit}`,
    spec: {
      kind: byRoom ? 'bars' : 'columns',
      categories: items.map(({ label }) => label),
      series: [
        {
          name: 'Booked',
          colour: colours.edge,
          values: items.map((each) => each.avgBookedMinutes),
        },
        { name: 'Used', colour: colours.accent, values: items.map((each) => each.avgUsedMinutes) },
      ],
      format: byRoom ? minutes : whole,
      explain: tips(
        items.map((each) => [
          each.name,
          `${minutes(each.avgBookedMinutes)} booked, ${minutes(each.avgUsedMinutes)} used`,
          `Average of ${amount(each.meetings, 'meeting')}`,
        ]),
      ),
    },
  };
};

interface Props {
  draw: Draw;
  report: UsageReport;
  action?: ReactNode;
  onExplain: (topic: Topic) => void;
}

export function ChartPanel({ draw, report, action, onExplain }: Props) {
  const colours = useColours();
  const { title, note, topic, spec } = useMemo(
    () => draw(report, colours),
    [draw, report, colours],
  );
  return (
    <Panel title={title} note={note} action={action} onExplain={() => onExplain(topic)}>
      {spec && <Chart label={`${title}. ${note}`} spec={spec} />}
    </Panel>
  );
}
