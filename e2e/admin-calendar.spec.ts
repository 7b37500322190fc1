import { startRadicale } from '../backend/tests/support/groupware/radicale';
import { startRecordsGroupware } from '../backend/tests/support/groupware/records';
import { card, expectFieldError, field, fill, openTab, save, tap } from './support/admin';
import { at, expect, test as base } from './support/fixtures';

const running =
  (start) =>
  async ({ site }, use) => {
    const groupware = await start();
    await use(groupware);
    await site.settle();
    await groupware.close();
  };

const test = base.extend({
  radicale: running(startRadicale),
  guarded: running(() => startRecordsGroupware({ token: 'right-token' })),
});

const failure = (page) => page.getByRole('dialog').getByRole('alert');

test('a link is tested before it is saved, and a failure is put in words', async ({
  page,
  site,
  guarded,
}) => {
  await openTab(page, site, 'Settings');
  await card(page, 'Other groupware').click();
  await expect(field(page, 'Service address')).toHaveValue(site.groupware.url);
  await fill(page, { 'Service address': guarded.url, Token: 'wrong-token' });
  await tap(page, 'Test and save');
  await expect(failure(page)).toContainText('did not accept the password or token');
  expect((await site.admin.ok.get('/calendar')).link.url).toBe(site.groupware.url);

  await save(page, { Token: 'right-token' }, 'Test and save');
  await expect(card(page, 'Other groupware')).toContainText(guarded.url);
  await card(page, 'Other groupware').click();
  await expect(field(page, 'Token')).toHaveValue('');
  await tap(page, 'Unlink calendar');
  await save(page, {}, 'Unlink');
  await expect(card(page, 'Link a calendar')).toBeVisible();
});

test('each provider has its own form, and a feed is said to be read-only', async ({
  page,
  site,
}) => {
  await site.admin.ok.delete('/calendar');
  await openTab(page, site, 'Settings');
  await card(page, 'Link a calendar').click();
  for (const [provider, label] of [
    ['Microsoft 365', 'Client secret'],
    ['Google Workspace', 'Service account key'],
    ['CalDAV', 'Server address'],
  ]) {
    await tap(page, provider, 'radio');
    await tap(page, 'Test and save');
    await expectFieldError(page, label, /^Enter /);
  }
  await tap(page, 'Published feed', 'radio');
  await save(page);
  await expect(page.getByText('read-only, so door actions stay in Doorplate')).toBeVisible();
});

test('a failed write shows its room, what and why, until Sync now gets it through', async ({
  page,
  site,
}) => {
  const tablet = await site.pairTablet(site.room.id);
  site.groupware.intercept(({ method }, proceed) =>
    method === 'PUT' ? { status: 403 } : proceed(),
  );
  await tablet.act('instant_book', { end: Date.parse(at('09:30')) });
  await site.settle();
  await openTab(page, site, 'Settings');
  await expect(page.getByText('1 change waiting')).toBeVisible();
  await expect(page.getByText(/^Birch: .*Instant meeting/)).toBeVisible();
  await expect(page.getByText(/403/)).toBeVisible();

  site.groupware.intercept(null);
  await tap(page, 'Sync now');
  await expect(page.getByText('None waiting')).toBeVisible();
  await expect(page.getByText('Connected')).toBeVisible();
  await expect(page.getByText(/^today, 09:0\d$/)).toBeVisible();
  expect(site.groupware.all()).toHaveLength(1);
});

test('rooms are picked from a CalDAV server, previewed, given a sign-in and added at once', async ({
  page,
  site,
  radicale,
}) => {
  const { url, username, password } = radicale.link;
  const cedar = await radicale.addRoom('Cedar');
  await radicale.addRoom('Hazel');
  await radicale.addMeeting(cedar, {
    start: Date.parse(at('13:00')),
    end: Date.parse(at('14:00')),
  });
  await site.admin.ok.delete(`/rooms/${site.room.id}`);
  await openTab(page, site, 'Settings');
  await card(page, 'Other groupware').click();
  await tap(page, 'CalDAV', 'radio');
  await save(
    page,
    { 'Server address': url, 'User name': username, Password: password },
    'Test and save',
  );

  await tap(page, 'Rooms', 'tab');
  await tap(page, 'Add room');
  await tap(page, 'Choose from list');
  await tap(page, 'Cedar');
  await expect(field(page, 'Name')).toHaveValue('Cedar');
  await tap(page, 'Preview bookings');
  await expect(page.getByText('Thu 4 March · 13:00–14:00')).toBeVisible();
  await tap(page, 'Use its own sign-in');
  const previewed = page.waitForRequest('**/calendar/preview');
  await fill(page, { 'Room’s user name': username, 'Room’s password': password });
  await tap(page, 'Preview bookings');
  expect((await previewed).postDataJSON().calendarSignIn).toEqual({ username, password });
  await save(page, { Capacity: '6' });
  await expect(card(page, 'Cedar')).toContainText('Free until 13:00');

  const ownSignIn = async () => (await site.admin.ok.get('/rooms')).rooms[0].calendarUsername;
  await card(page, 'Cedar').click();
  await save(page, { Capacity: '7' });
  expect(await ownSignIn()).toBe(username);
  await card(page, 'Cedar').click();
  await fill(page, { 'Calendar resource id': `${cedar}other/` });
  await tap(page, 'Save');
  await expectFieldError(page, 'Room’s password', 'Enter the password');
  await save(page, { 'Calendar resource id': cedar, 'Room’s user name': '' });
  expect(await ownSignIn()).toBeNull();

  await tap(page, 'Settings', 'tab');
  await tap(page, 'Add all');
  await expect(page.getByText('1 room added')).toBeVisible();
  await tap(page, 'Rooms', 'tab');
  expect(await card(page, 'Hazel').textContent()).toContain('Vacant');
});
