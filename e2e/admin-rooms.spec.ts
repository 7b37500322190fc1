import { card, expectFieldError, field, fill, openTab, save, tap } from './support/admin';
import { at, expect, test } from './support/fixtures';

test.use({ viewport: { width: 390, height: 780 } });

const savedRoom = async (site, name) =>
  (await site.admin.ok.get('/rooms')).rooms.find((room) => room.name === name);

test('a room shows its live state, and why it cannot release', async ({ page, site }) => {
  await site.book('10:00', '11:00');
  await openTab(page, site, 'Rooms');
  const birch = card(page, 'Birch');
  await expect(birch).toHaveAccessibleName(
    'Birch, Vacant, Free until 10:00, No tablet paired: bookings are not released',
  );

  const tablet = await site.pairTablet(site.room.id);
  site.clock.set(at('10:01'));
  await expect(birch).toHaveAccessibleName(
    'Birch, Awaiting check-in, Sprint review · 10:00–11:00, Tablet offline: bookings are not released',
  );

  const { bookings } = await tablet.poll();
  await tablet.act('check_in', { bookingId: bookings[0].id });
  await expect(birch).toHaveAccessibleName('Birch, In use, Sprint review · until 11:00');
});

test('the editor holds every field to its limits, and saves them all', async ({ page, site }) => {
  await openTab(page, site, 'Rooms');
  await tap(page, 'Add room');
  await fill(page, {
    Name: 'x'.repeat(61),
    Capacity: '501',
    'Grace minutes': '0',
    'Alarm lead minutes': '2.5',
  });
  await tap(page, 'Save');
  await expectFieldError(page, 'Name', 'Enter a name of 1 to 60 characters');
  await expectFieldError(page, 'Capacity', 'Enter a whole number from 1 to 500');
  await expectFieldError(page, 'Grace minutes', 'Enter a whole number from 1 to 60');
  await expectFieldError(page, 'Alarm lead minutes', 'Enter a whole number from 1 to 30');

  await fill(page, {
    Name: ' <b>会議室</b> ',
    Capacity: '１２',
    'Grace minutes': '5',
    'Alarm lead minutes': ' 3',
    'Calendar resource id': 'birch',
  });
  await tap(page, 'Low', 'radio');
  await tap(page, 'Active', 'switch');
  await tap(page, 'Save');
  await expectFieldError(page, 'Calendar resource id', /Birch|already/);
  await save(page, { 'Calendar resource id': 'cedar' });
  await expect(card(page, '<b>会議室</b>')).toContainText('Out of service');
  expect(await savedRoom(site, '<b>会議室</b>')).toMatchObject({
    capacity: 12,
    graceMin: 5,
    alarmLeadMin: 3,
    calendarResourceId: 'cedar',
    alarmVolume: 'low',
    active: false,
  });

  await card(page, '<b>会議室</b>').click();
  await save(page, { Name: 'Cedar', 'Grace minutes': '', 'Calendar resource id': '' });
  expect(await savedRoom(site, 'Cedar')).toMatchObject({
    graceMin: null,
    alarmLeadMin: 3,
    calendarResourceId: null,
  });
});

test('what was typed survives a failed save, and is not dropped without a question', async ({
  page,
  site,
}) => {
  await openTab(page, site, 'Rooms');
  await card(page, 'Birch').click();
  await fill(page, { Name: 'Rowan' });
  site.failWith('down');
  await tap(page, 'Save');
  await expect(page.getByRole('dialog').getByRole('alert')).toContainText('did not answer');

  await page.keyboard.press('Escape');
  await tap(page, 'Keep editing');
  await expect(field(page, 'Name')).toHaveValue('Rowan');
  site.failWith(null);
  await save(page);

  await card(page, 'Rowan').click();
  await fill(page, { Name: 'Hazel' });
  const asked = page.waitForEvent('dialog');
  await page.evaluate(() => void setTimeout(() => location.reload()));
  await (await asked).dismiss();
  await tap(page, 'Close');
  await save(page, {}, 'Discard');
  await expect(card(page, 'Rowan')).toBeVisible();
});

test('deleting a room asks first', async ({ page, site }) => {
  await openTab(page, site, 'Rooms');
  await card(page, 'Birch').click();
  await tap(page, 'Delete room');
  await expect(page.getByRole('dialog', { name: 'Delete Birch?' })).toContainText('logs are kept');
  await tap(page, 'Cancel');
  expect(await savedRoom(site, 'Birch')).toBeDefined();
  await tap(page, 'Delete room');
  await save(page, {}, 'Delete');
  await expect(page.getByText('Add your first room')).toBeVisible();
});

test('Pair tablet refuses an unknown code and takes a right one', async ({ page, site }) => {
  await openTab(page, site, 'Rooms');
  await card(page, 'Birch').click();
  await tap(page, 'Pair tablet');
  await fill(page, { 'Pairing code': 'BBBBBB' });
  await tap(page, 'Pair');
  await expectFieldError(page, 'Pairing code', /code/);
  const { code } = await site.client().ok.post('/devices/pair-start', {});
  await save(page, { 'Pairing code': code }, 'Pair');
  await expect(card(page, 'Birch')).not.toContainText('No tablet paired');
});

test('a long list draws only the cards near the screen, and can be searched', async ({
  page,
  site,
}) => {
  for (let number = 1; number <= 200; number++) await site.addRoom({ name: `Salle é${number}` });
  await openTab(page, site, 'Rooms');
  await expect(card(page, 'Salle é1')).toBeVisible();
  expect(await page.getByRole('button', { name: /^Salle/ }).count()).toBeLessThan(60);
  await fill(page, { 'Search rooms': 'E199 salle' });
  await expect(page.getByRole('button', { name: /^Salle/ })).toHaveText([/é199/]);
});

test('a tablet shows its room, version, last contact and sound, and is renamed and unpaired', async ({
  page,
  site,
}) => {
  const tablet = await site.pairTablet(site.room.id);
  await tablet.poll({ appVersion: '1.2.3', canSound: '0' });
  await openTab(page, site, 'Devices');
  await expect(card(page, 'Birch tablet')).toHaveAccessibleName(
    /^Birch tablet, Online, Birch · Version 1\.2\.3, Last seen today, 09:0\d, Cannot sound the alarm$/,
  );
  site.clock.set(at('09:30'));
  await expect(card(page, 'Birch tablet')).toContainText('Offline');

  await card(page, 'Birch tablet').click();
  await save(page, { Name: 'North door' }, 'Rename');
  await card(page, 'North door').click();
  await tap(page, 'Unpair tablet');
  await save(page, {}, 'Unpair');
  await expect(page.getByText('No tablets yet')).toBeVisible();
  expect((await tablet.get('/kiosk/bookings')).status).toBe(401);
});

for (const [tab, path, what, content] of [
  ['Rooms', 'rooms', 'the rooms', 'No further bookings today'],
  ['Devices', 'devices', 'the tablets', 'No tablets yet'],
  ['Settings', 'administrators', 'the administrators', 'Add administrator'],
  ['Settings', 'calendar', 'the calendar’s status', 'Last import'],
]) {
  test(`${tab} shows loading and error states for ${what}`, async ({ page, site }) => {
    let release;
    const released = new Promise((resolve) => (release = resolve));
    await page.route(`${site.url}/${path}`, async (route) => {
      await released;
      await route.fulfill({ status: 502, body: '<h1>Bad gateway</h1>' });
    });
    await openTab(page, site, tab);
    await expect(page.getByText(`Loading ${what}`)).toBeVisible();
    release();
    await expect(page.getByText(`Could not load ${what}`)).toBeVisible();
    await page.unrouteAll({ behavior: 'wait' });
    await tap(page, 'Try again');
    await expect(page.getByText(content)).toBeVisible();
  });
}
