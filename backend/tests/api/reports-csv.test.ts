import { expect, test } from 'vitest';
import { addHistory } from '../../../demo/history';
import { emptyOrganisation, siteWithBirch } from '../support/for-this-test';
import { at } from '../support/site';

const BYTE_ORDER_MARK = '\uFEFF';

test('keeps Japanese intact, and text that looks like a formula as text', async () => {
  const site = await siteWithBirch({ timezone: 'Asia/Tokyo', room: { name: '@会議室, "桜"' } });
  await site.book('10:00', '11:00', { subject: '=1+1', organiser: '佐藤;=2+2' });
  const tablet = await site.pairTablet(site.room.id);
  const [{ id: bookingId }] = (await tablet.poll()).bookings;
  site.clock.set(at('10:03'));
  await tablet.act('check_in', { bookingId });
  await site.admin.ok.patch(`/devices/${tablet.id}`, { label: '-door' });

  const log = await site.admin.get('/room-events.csv');
  expect(log.headers).toMatchObject({
    'content-type': 'text/csv; charset=utf-8',
    'content-disposition': 'attachment; filename="entry-and-exit-log.csv"',
  });
  const [header, row] = log.body.split('\r\n');
  expect(header).toContain(`${BYTE_ORDER_MARK}date,time,roomName,type,title,organiserName,`);
  expect(row).toContain(
    `2027-03-04,19:03,"'@会議室, ""桜""",check_in,'=1+1,"佐藤;=2+2",'-door,false,${at('10:03')},`,
  );
  const usage = await site.admin.ok.get('/reports.csv');
  expect(usage).toContain(`${BYTE_ORDER_MARK}name,capacity,utilisation,`);
  expect(usage).toContain(`\r\n"'@会議室, ""桜""",8,`);
});

test('the log is streamed whole, with the filters of its pages', async () => {
  const site = await emptyOrganisation();
  const room = await site.addRoom();
  await site.addRoom({ name: 'Alder' });
  const made = await addHistory(site.internals().context, { days: 40, bookingsPerDay: 8 });
  const idsIn = (csv: string) =>
    csv
      .trim()
      .split('\r\n')
      .slice(1)
      .map((line) => line.split(',').at(-3));

  const whole = await site.admin.get('/room-events.csv');
  expect(whole.headers['content-length']).toBeUndefined();
  expect(made.events).toBeGreaterThan(750);
  expect(idsIn(whole.body)).toHaveLength(made.events);
  expect(new Set(idsIn(whole.body)).size).toBe(made.events);

  const filter = { from: '2027-02-10', to: '2027-02-19', roomId: room.id, type: 'check_in' };
  const { events } = await site.admin.ok.get('/room-events', filter);
  expect(events.length).toBeGreaterThan(10);
  expect(idsIn(await site.admin.ok.get('/room-events.csv', filter))).toEqual(
    events.map(({ id }) => id),
  );
});
