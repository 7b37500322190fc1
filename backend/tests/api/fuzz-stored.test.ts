import fc from 'fast-check';
import { expect, test } from 'vitest';
import { bookedBirch } from '../support/for-this-test';
import { fuzzRuns, ODD_DATES, oddInstant, oddText } from '../support/odd-values';
import { at } from '../support/site';

// Input that passes the schemas, or never meets them, and so reaches the rules and the database.

const REPORTS = ['/reports', '/reports.csv', '/room-events', '/room-events.csv'];

async function expectReadable(site) {
  await site.settle();
  await site.tablet.poll();
  for (const url of ['/rooms', '/calendar', ...REPORTS]) {
    await site.admin.ok.get(url, { from: '2027-03-04', to: '2027-03-04' });
  }
  expect(site.errors).toEqual([]);
}

test.each(['Pacific/Kiritimati', 'America/Los_Angeles'])(
  'a far date gives a report or a 400, in %s',
  async (timezone) => {
    const { admin } = await bookedBirch({ timezone });
    for (const date of ODD_DATES) {
      const replies = await Promise.all([
        ...REPORTS.map((url) => admin.get(url, { from: date, to: date })),
        ...REPORTS.map((url) => admin.get(url, { from: date })),
        ...REPORTS.map((url) => admin.get(url, { to: date })),
        admin.get('/calendar/preview', {
          resourceId: 'birch',
          from: at('00:00', date),
          to: at('23:00', date),
        }),
      ]);
      expect(
        replies.filter(({ status }) => status !== 200 && status !== 400),
        date,
      ).toEqual([]);
    }
  },
);

test('door events with far times leave the room readable', async () => {
  const site = await bookedBirch();
  site.clock.set(at('10:00'));
  const time = fc.oneof(oddInstant, fc.constantFrom(at('10:00'), at('10:30'), at('11:15')));
  const event = fc.record({
    id: fc.uuid(),
    type: fc.constantFrom('check_in', 'check_out', 'extend', 'alarm_fired', 'instant_book'),
    at: time,
    end: time,
    awakeSince: time,
  });
  const isHandled = async (fields) => {
    const { bookings } = await site.tablet.poll();
    const bookingId = bookings.find(({ state }) => state === 'checked_in')?.id ?? site.bookingId;
    const { status } = await site.tablet.post('/kiosk/events', { ...fields, bookingId });
    expect([200, 400, 409, 422]).toContain(status);
    await expectReadable(site);
  };
  await fc.assert(fc.asyncProperty(event, isHandled), fuzzRuns());
});

test("the groupware's odd text and far times are imported or reported", async () => {
  const site = await bookedBirch();
  const record = fc.record({
    externalId: fc.oneof(oddText, fc.string({ minLength: 3000, maxLength: 4000 })),
    subject: oddText,
    organiser: oddText,
    start: fc.oneof(oddInstant, fc.constant(at('12:00'))),
    end: fc.oneof(oddInstant, fc.constant(at('13:00'))),
  });
  const isHandled = async (fields) => {
    site.groupware.put(fields);
    await site.sync();
    await expectReadable(site);
    site.groupware.remove(fields.externalId);
  };
  await fc.assert(fc.asyncProperty(record, isHandled), fuzzRuns());
});
