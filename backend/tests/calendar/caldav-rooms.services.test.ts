import { expect, onTestFinished, test } from 'vitest';
import { emptyOrganisation } from '../support/for-this-test';
import { otherRadicaleAccount, startRadicale } from '../support/groupware/radicale';
import { at } from '../support/site';

async function radicaleWithBirch() {
  const radicale = await startRadicale();
  onTestFinished(radicale.close);
  const resourceId = await radicale.addRoom('Birch');
  const { username, password } = radicale.link;
  const link = { ...radicale.link, url: radicale.url, ...otherRadicaleAccount };
  return { ...radicale, resourceId, link, calendarSignIn: { username, password } };
}

test("a preview can try a room's own sign-in before the room is saved", async () => {
  const radicale = await radicaleWithBirch();
  const { resourceId, calendarSignIn } = radicale;
  const [start, end] = [at('10:00'), at('11:00')];
  await radicale.addMeeting(resourceId, { start: Date.parse(start), end: Date.parse(end) });
  const { admin } = await emptyOrganisation();
  await admin.ok.put('/calendar', radicale.link);

  const asked = { resourceId, from: at('00:00'), to: at('23:00') };
  expect((await admin.post('/calendar/preview', asked)).body.code).toBe('calendar_permission');
  const { records } = await admin.ok.post('/calendar/preview', { ...asked, calendarSignIn });
  expect(records).toMatchObject([{ start, end }]);
});

test.each(['edited', 'removed and made anew'])(
  "a room's password stays behind when the link is %s for another server",
  async (how) => {
    const [first, second] = [await radicaleWithBirch(), await radicaleWithBirch()];
    const { admin, addRoom, settle } = await emptyOrganisation();
    const { calendarSignIn } = first;
    await admin.ok.put('/calendar', first.link);
    await addRoom({ calendarResourceId: new URL(first.resourceId).pathname, calendarSignIn });
    await admin.ok.put('/calendar', first.link);
    expect((await admin.ok.post('/calendar/sync')).status).toBe('ok');

    if (how !== 'edited') await admin.ok.delete('/calendar');
    await admin.ok.put('/calendar', second.link);
    await settle();
    const sent = second.requests.map(({ headers }) => atob(headers.authorization.slice(6)));
    expect(sent.join()).not.toContain(calendarSignIn.password);
    expect((await admin.ok.get('/rooms')).rooms).toMatchObject([{ calendarUsername: null }]);
  },
);

test('adding all rooms passes over a calendar that a room names by its path', async () => {
  const radicale = await radicaleWithBirch();
  await radicale.addRoom('Oak');
  const { admin, addRoom } = await emptyOrganisation();
  await admin.ok.put('/calendar', { ...radicale.link, ...radicale.calendarSignIn });
  await addRoom({ calendarResourceId: 'rooms/birch' });
  expect((await admin.ok.post('/calendar/rooms')).rooms).toMatchObject([{ name: 'Oak' }]);
});

test('two rooms cannot share a calendar by naming it once by its path', async () => {
  const radicale = await radicaleWithBirch();
  const { admin, addRoom } = await emptyOrganisation();
  await admin.ok.put('/calendar', { ...radicale.link, ...radicale.calendarSignIn });
  const birch = await addRoom({ calendarResourceId: 'rooms/birch' });
  const oak = await addRoom({ name: 'Oak' });
  const same = { calendarResourceId: radicale.resourceId };

  const created = await admin.post('/rooms', { name: 'Elm', capacity: 4, ...same });
  expect(created.body).toMatchObject({ code: 'resource_taken', field: 'calendarResourceId' });
  expect((await admin.patch(`/rooms/${oak.id}`, same)).body.code).toBe('resource_taken');
  expect((await admin.patch(`/rooms/${birch.id}`, same)).status).toBe(200);
});
