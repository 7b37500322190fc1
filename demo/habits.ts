// How a made-up organisation uses its rooms. The same seed always gives the same habits.

export type Random = () => number;

/** From 0 up to 1, by the Park-Miller generator. */
export function seededRandom(seed: number): Random {
  let state = seed * 7919 + 1;
  return () => (state = (state * 48271) % 2147483647) / 2147483647;
}

export const oneOf = <T>(random: Random, items: readonly T[]): T =>
  items[Math.floor(random() * items.length)];

const TITLES = [
  ...['Sprint review', 'Design critique', 'Budget check', 'Customer call', 'Hiring panel'],
  ...['Roadmap planning', 'Sales pipeline', 'Support triage', 'Team lunch talk', 'Retrospective'],
  ...['Supplier meeting', 'Onboarding', 'Release planning', 'Quarterly forecast', '定例会議'],
];
const ORGANISERS = [
  ...['A. Lind', 'M. Okafor', 'S. Tanaka', 'J. Moreau'],
  ...['P. Nair', 'L. Weber', 'R. Silva', '佐藤 花子'],
];

export const madeUpMeeting = (random: Random) => ({
  subject: oneOf(random, TITLES),
  organiser: oneOf(random, ORGANISERS),
  private: random() < 0.06,
});

const DEMAND_BY_HOUR = {
  9: 0.6,
  10: 1,
  11: 0.95,
  12: 0.3,
  13: 0.65,
  14: 1,
  15: 0.9,
  16: 0.6,
  17: 0.25,
};
const DEMAND_BY_WEEKDAY = [0.85, 1, 0.95, 1, 0.6];

/** A room's hours from Monday to Friday. Some hold a weekly meeting, and a few of those are dead. */
export function madeUpWeek(random: Random) {
  const popularity = 0.65 + 0.5 * random();
  const lengths = oneOf(random, [
    [30, 30, 45, 60],
    [30, 45, 60, 60],
    [45, 60, 60, 60],
  ]);
  return DEMAND_BY_WEEKDAY.map((dayDemand, dayIndex) =>
    Object.entries(DEMAND_BY_HOUR).map(([hour, demand]) => {
      const isWeekly = random() < 0.4 * demand;
      return {
        time: `${hour.padStart(2, '0')}:00`,
        demand: isWeekly ? 1 : demand * dayDemand * popularity,
        lengths: isWeekly ? [oneOf(random, lengths)] : lengths,
        weekly: isWeekly ? { ...madeUpMeeting(random), seriesId: `${dayIndex}-${hour}` } : null,
        noShowRate: isWeekly && random() < 0.08 ? 0.85 : 0.1,
      };
    }),
  );
}
