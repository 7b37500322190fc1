// Figures worked out on paper, for the cases where a slip would be least visible.
import { expect, test } from 'vitest';
import { siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

async function checkInTo(site, start: string, end: string) {
  site.groupware.put({ subject: 'Long night', start, end });
  site.clock.set(start);
  await site.sync();
  const tablet = await site.pairTablet(site.room.id);
  const [{ id: bookingId }] = (await tablet.poll()).bookings;
  await tablet.act('check_in', { bookingId });
}

test('a meeting through a midnight that comes twice is split at the first', async () => {
  const site = await siteWithBirch({ timezone: 'America/Havana' });
  // 23:00 on Saturday to 01:00 on Sunday by the clocks, which is three hours.
  const [start, end] = [at('03:00', '2026-11-01'), at('06:00', '2026-11-01')];
  await checkInTo(site, start, end);
  site.clock.set(at('12:00', '2026-11-02'));
  const report = await site.admin.ok.get('/reports', { from: '2026-10-31', to: '2026-11-01' });
  expect(report.days).toMatchObject([
    { usedMinutes: 60, meetings: 1, avgUsedMinutes: 180, utilisation: null },
    { usedMinutes: 120, meetings: 0, outsideHoursMinutes: 120, noShowRate: null },
  ]);
  expect(report.busyHours.filter(({ usedMinutes }) => usedMinutes > 0)).toMatchObject([
    { weekday: 6, hour: 23, usedMinutes: 60 },
    { weekday: 7, hour: 0, usedMinutes: 120 },
  ]);
});

test('a room removed during a meeting gains no figures afterwards', async () => {
  const site = await siteWithBirch();
  site.groupware.put({ start: at('10:00', '2027-03-05'), end: at('11:00', '2027-03-05') });
  await checkInTo(site, at('10:00'), at('11:00'));
  site.clock.set(at('10:20'));
  await site.admin.ok.delete(`/rooms/${site.room.id}`);
  site.clock.set(at('12:00', '2027-03-08'));
  const { rooms } = await site.admin.ok.get('/reports');
  expect(rooms).toMatchObject([
    { name: 'Birch (removed)', workingMinutes: 540, bookings: 1, unmonitored: 0, meetings: 1 },
  ]);
});
