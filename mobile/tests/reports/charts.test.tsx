import { dayNumber } from '@doorplate/core';
import { summariseDays, UsageLedger, WorkingTime } from '@doorplate/core/usage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import Plot from '@/components/charts/plot';
import { optionFor } from '@/components/charts/options';
import {
  bookedAndUsed,
  dailyUtilisation,
  noShowRates,
} from '@/components/reports/usage/chart-panels';
import { palettes } from '@/theme/tokens';

/** From Monday to Wednesday, Birch has 54 minutes of a 60-minute booking used, and one no-show. */
function report() {
  const time = new WorkingTime({
    timezone: 'UTC',
    workStart: '09:00',
    workEnd: '18:00',
    workDays: [1, 2, 3],
  });
  const run = { first: dayNumber('2027-03-01'), last: dayNumber('2027-03-03') };
  const at = (time: string) => Date.parse(`2027-03-02T${time}Z`);
  const booked = { source: 'calendar', bookedMinutes: 60, checkedInAt: null, checkedOutAt: null };
  const bookings = [
    {
      ...booked,
      state: 'completed',
      start: at('10:00'),
      end: at('11:00'),
      checkedInAt: at('10:06'),
    },
    { ...booked, state: 'auto_cancelled', start: at('14:00'), end: at('15:00') },
  ];
  const ledger = new UsageLedger(run, time);
  ledger.addRoom('birch', run);
  for (const day of summariseDays(bookings, run, time, Infinity)) ledger.addDays('birch', day);
  const rooms = [{ name: 'Birch', ...ledger.room('birch') }];
  return { totals: ledger.totals(), days: ledger.days(), rooms };
}

const drawnTexts = () =>
  screen.UNSAFE_queryAllByType('RNSVGTSpan').map(({ props }) => props.content);

function plot(draw) {
  const { spec } = draw(report(), palettes.light);
  render(<Plot option={optionFor(spec, palettes.light, 320)} width={320} height={180} />);
}

test.each([
  ['daily utilisation', dailyUtilisation, ['100%', '1 Mar', '3 Mar']],
  ['no-show rate', noShowRates, ['Tue 2', '50%']],
  ['booked versus used', bookedAndUsed, ['Tue 2', '60', '54']],
])('draws %s with native SVG views', async (_name, draw, texts) => {
  plot(draw);
  await waitFor(() => expect(drawnTexts()).toEqual(expect.arrayContaining(texts)));
  expect(drawnTexts().join()).not.toContain('NaN');
});

test('a tap on a day gives its numerator and denominator', async () => {
  plot(dailyUtilisation);
  fireEvent.press(await screen.findByTestId('plot'), {
    nativeEvent: { locationX: 175, locationY: 90 },
  });
  await waitFor(() => expect(drawnTexts()).toContain('54 of 540 working minutes'), {
    timeout: 10_000,
  });
});
