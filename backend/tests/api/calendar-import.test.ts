import { SECOND } from '@doorplate/core';
import { describe, expect, test } from 'vitest';
import { bookedBirch, emptyOrganisation, siteWithBirch } from '../support/for-this-test';
import { startRecordsGroupware } from '../support/groupware/records';
import { at } from '../support/site';

async function birch({ inUse = false } = {}) {
  const site = await bookedBirch();
  if (inUse) {
    site.clock.set(at('10:03'));
    await site.tablet.act('check_in', { bookingId: site.bookingId });
  }
  const edit = (start, end, fields?) =>
    site.book(start, end, { externalId: site.record.externalId, ...fields });
  const onDoor = async () => (await site.tablet.poll({ pending: 1 })).bookings;
  return { ...site, edit, onDoor };
}

describe('a scheduled booking', () => {
  test('follows a move and a new title, and is cancelled by a deletion', async () => {
    const site = await birch();
    await site.edit('14:00', '15:30', { subject: 'Retro', status: 'tentative' });
    expect(await site.onDoor()).toMatchObject([
      { id: site.bookingId, title: 'Retro', start: at('14:00') },
    ]);
    site.groupware.remove(site.record.externalId);
    await site.sync();
    expect(await site.storedBookings()).toMatchObject([{ state: 'cancelled', bookedMinutes: 90 }]);
  });

  test('can be moved here from long ago', async () => {
    const site = await birch();
    site.clock.set(at('09:00', '2027-03-20'));
    site.groupware.put({
      ...site.record,
      start: at('10:00', '2027-03-20'),
      end: at('11:00', '2027-03-20'),
    });
    expect(await site.sync()).toMatchObject({ status: 'ok' });
    expect(await site.onDoor()).toMatchObject([{ start: at('10:00', '2027-03-20') }]);
  });

  test('is shown beside one that overlaps it', async () => {
    const site = await birch();
    await site.book('10:30', '11:30');
    expect(await site.onDoor()).toHaveLength(2);
  });
});

describe('a meeting in use', () => {
  test('keeps its check-in when its id is replaced', async () => {
    const site = await birch({ inUse: true });
    site.groupware.remove(site.record.externalId);
    await site.book('10:00', '11:00', { externalId: 'new-id' });
    expect(await site.storedBookings()).toMatchObject([
      { id: site.bookingId, state: 'checked_in', externalId: 'new-id' },
    ]);
  });

  test('keeps its check-in through an edit that overlaps the old time', async () => {
    const site = await birch({ inUse: true });
    await site.edit('10:15', '11:30');
    expect(await site.onDoor()).toMatchObject([
      { state: 'checked_in', start: at('10:15'), end: at('11:30') },
    ]);
  });

  test('stays in use when deleted, and its actions write nothing', async () => {
    const site = await birch({ inUse: true });
    site.groupware.remove(site.record.externalId);
    await site.tablet.act('extend', { bookingId: site.bookingId, end: at('11:15') });
    expect(await site.sync()).toMatchObject({ status: 'ok', pendingWrites: [] });
    expect(await site.onDoor()).toMatchObject([{ state: 'checked_in', end: at('11:15') }]);
  });

  test('stays in use when moved away, and the new time is a booking of its own', async () => {
    const site = await birch({ inUse: true });
    await site.edit('15:00', '16:00');
    expect(await site.onDoor()).toMatchObject([
      { id: site.bookingId, state: 'checked_in', end: at('11:00') },
      { state: 'scheduled', start: at('15:00') },
    ]);
    await site.tablet.act('check_out', { bookingId: site.bookingId });
    await site.sync();
    expect(site.groupware.all()).toMatchObject([{ end: at('16:00') }]);
  });

  test("gives way to the organiser's own change of its extended end", async () => {
    const site = await birch({ inUse: true });
    await site.tablet.act('extend', { bookingId: site.bookingId, end: at('11:15') });
    await site.settle();
    await site.edit('10:00', '10:45');
    expect(await site.onDoor()).toMatchObject([{ state: 'checked_in', end: at('10:45') }]);
  });
});

describe('a finished meeting', () => {
  async function endedEarly() {
    const site = await birch({ inUse: true });
    site.clock.set(at('10:40'));
    await site.tablet.act('check_out', { bookingId: site.bookingId });
    await site.sync();
    return site;
  }

  test('is history, and its slot is booked anew if the organiser restores it', async () => {
    const site = await endedEarly();
    await site.edit('10:00', '11:00');
    expect(await site.onDoor()).toMatchObject([
      { state: 'completed', end: at('10:40') },
      { state: 'scheduled', end: at('11:00'), checkInDeadline: at('10:50') },
    ]);
  });

  test('is not counted twice when edited or given a new id afterwards', async () => {
    const site = await endedEarly();
    site.clock.set(at('12:00'));
    await site.edit('10:00', '10:50');
    site.groupware.remove(site.record.externalId);
    await site.book('10:00', '10:50');
    expect(await site.storedBookings()).toMatchObject([
      { state: 'completed', end: Date.parse(at('10:40')) },
    ]);
  });

  test('loses its stored title when it turns private', async () => {
    const site = await endedEarly();
    await site.edit('10:00', '10:40', { private: true });
    expect(await site.storedBookings()).toMatchObject([{ title: 'Private' }]);
  });
});

test('a released meeting that the organiser reinstates blocks the room again', async () => {
  const site = await birch();
  site.clock.set(at('10:10'));
  await site.tablet.poll();
  await site.settle();
  await site.edit('10:00', '11:00', { status: 'confirmed' });
  expect((await site.onDoor()).map(({ state }) => state).sort()).toEqual([
    'auto_cancelled',
    'scheduled',
  ]);
});

describe('between imports', () => {
  const reads = ({ groupware }) => groupware.requests.map(({ query }) => query.get('resourceId'));

  test('a room with a tablet online is checked every 20 s, and no other', async () => {
    const site = await birch();
    await site.addRoom({ name: 'Alder', calendarResourceId: 'alder' });
    // The first check has nothing to compare with, so it imports.
    await site.runJob('checkCalendars');
    site.clock.advance(20 * SECOND);
    site.groupware.requests.length = 0;
    await site.runJob('checkCalendars');
    site.groupware.put({ start: at('14:00'), end: at('15:00') });
    site.clock.advance(10 * SECOND);
    await site.runJob('checkCalendars');
    expect(reads(site)).toEqual(['birch']);
    site.clock.advance(10 * SECOND);
    await site.runJob('checkCalendars');
    expect(await site.onDoor()).toHaveLength(2);
  });

  test('nothing is asked of a groupware that said to wait', async () => {
    const site = await birch();
    site.groupware.intercept(() => ({ status: 429, headers: { 'retry-after': '60' } }));
    await site.runJob('checkCalendars');
    site.groupware.intercept(null);
    site.groupware.requests.length = 0;
    site.clock.advance(30 * SECOND);
    await site.runJob('checkCalendars');
    await site.runJob('importCalendars');
    expect(reads(site)).toEqual([]);
    site.clock.advance(30 * SECOND);
    expect(await site.sync()).toMatchObject({ status: 'ok' });
  });
});

test('calendars that hang hold up no other room', async () => {
  const site = await birch();
  site.groupware.intercept((request, proceed) =>
    request.query.get('resourceId').startsWith('hangs') ? new Promise(() => {}) : proceed(),
  );
  for (let count = 0; count < 20; count++)
    await site.addRoom({ name: 'Aspen', calendarResourceId: `hangs-${count}` });
  const last = await site.addRoom({ name: 'Yew', calendarResourceId: 'yew' });
  const tablet = await site.pairTablet(last.id);
  await tablet.ok.post('/kiosk/sync');
  site.groupware.put({ resourceId: 'yew', start: at('14:00'), end: at('15:00') });
  void site.runJob('importCalendars');
  await expect.poll(async () => (await tablet.poll()).bookings, { timeout: 9000 }).toHaveLength(1);
});

describe('the link', () => {
  test('is tested before it is saved, and its secret is sealed and never returned', async () => {
    const groupware = await startRecordsGroupware({ token: 'the-right-token' });
    const site = await emptyOrganisation();
    const link = (token) =>
      site.admin.put('/calendar', { provider: 'records', url: groupware.url, token });
    expect(await link('wrong')).toMatchObject({
      status: 422,
      body: { code: 'calendar_credentials' },
    });
    expect((await site.admin.ok.get('/calendar')).provider).toBeNull();
    const { body } = await link('the-right-token');
    expect(body).toMatchObject({ provider: 'records', link: { url: groupware.url } });
    const stored = await site
      .internals()
      .context.db.selectFrom('calendar_links')
      .selectAll()
      .execute();
    expect(JSON.stringify([body, stored])).not.toContain('the-right-token');
    await groupware.close();
  });

  test('previews a calendar live, storing nothing and showing no private title', async () => {
    const site = await siteWithBirch();
    const meeting = { resourceId: 'oak', start: at('10:00'), end: at('11:00') };
    const { externalId } = site.groupware.put({ ...meeting, subject: 'Salaries', private: true });
    site.groupware.put({ ...meeting, status: 'cancelled' });
    const preview = (to) =>
      site.admin.get('/calendar/preview', { resourceId: 'oak', from: at('00:00'), to });
    expect((await preview(at('23:00'))).body.records).toEqual([
      {
        ...meeting,
        externalId,
        subject: 'Private',
        private: true,
        organiser: 'A. Lind',
        status: 'confirmed',
      },
    ]);
    // 31 local days, one of them 25 hours long.
    expect((await preview(at('01:00', '2027-04-04'))).status).toBe(200);
    expect(await preview(at('00:00', '2027-04-05'))).toMatchObject({
      status: 400,
      body: { field: 'to' },
    });
    expect(await site.storedBookings()).toEqual([]);
  });
});
