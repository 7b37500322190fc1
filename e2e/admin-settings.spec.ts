import { compare } from 'bcryptjs';
import {
  card,
  expectAccessible,
  expectFieldError,
  field,
  fill,
  openTab,
  save,
  tap,
} from './support/admin';
import { expect, test } from './support/fixtures';

test('every setting is saved and shown', async ({ page, site }) => {
  await site.book('14:00', '15:00');
  await openTab(page, site, 'Settings');
  await card(page, 'Name').click();
  await save(page, { 'Organisation name': 'Example GmbH' });

  await card(page, 'Timezone and clock').click();
  await tap(page, '12-hour', 'radio');
  await tap(page, 'Timezone, UTC');
  await fill(page, { 'Search by city or region': 'kolk' });
  await tap(page, 'Asia/Kolkata');
  await save(page);

  await card(page, 'Working hours').click();
  await fill(page, { Start: '8.30', End: '8:00' });
  await tap(page, 'Sat', 'checkbox');
  await tap(page, 'Mon', 'checkbox');
  await tap(page, 'Save');
  await expectFieldError(page, 'End', /after|later/);
  await save(page, { End: '17:00' });
  await expect(card(page, 'Working hours')).toContainText('08:30–17:00 · Tue–Sat');

  await card(page, 'Grace and alarm').click();
  await save(page, { 'Default grace minutes': '15', 'Default alarm lead minutes': '3' });
  await card(page, 'Kiosk PIN').click();
  await save(page, { 'New kiosk PIN': '13579246' });

  expect(await site.admin.ok.get('/settings')).toMatchObject({
    name: 'Example GmbH',
    timezone: 'Asia/Kolkata',
    clockHours: 12,
    workDays: [2, 3, 4, 5, 6],
    defaultGraceMin: 15,
    defaultAlarmLeadMin: 3,
  });
  const { settings } = await (await site.pairTablet(site.room.id)).poll();
  expect(await compare('13579246', settings.kioskPinHash)).toBe(true);
  await tap(page, 'Rooms', 'tab');
  await expect(card(page, 'Birch')).toContainText('Free until 7:30 PM');
});

test('a sheet stays usable in the space that a keyboard leaves', async ({ page, site }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openTab(page, site, 'Rooms');
  await card(page, 'Birch').click();
  await page.setViewportSize({ width: 360, height: 340 });
  await field(page, 'Alarm lead minutes').click();
  for (const name of ['Close', 'Save'])
    await expect(page.getByRole('button', { name })).toBeInViewport({ ratio: 1 });
});

for (const colorScheme of ['light', 'dark']) {
  test(`axe finds no serious fault in the ${colorScheme} admin area`, async ({ page, site }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await site.pairTablet(site.room.id);
    await site.addRoom({ name: 'Elm', active: false });
    await page.goto(`${site.url}/admin`);
    await tap(page, 'Sign in');
    await expectFieldError(page, 'E-mail', 'Enter an e-mail address');
    await expectAccessible(page);

    await openTab(page, site, 'Rooms');
    for (const [tab, name] of [
      ['Rooms', 'Birch'],
      ['Devices', 'Birch tablet'],
      ['Settings', 'Working hours'],
    ]) {
      await tap(page, tab, 'tab');
      await expect(card(page, name)).toBeVisible();
      await expectAccessible(page);
      await card(page, name).click();
      await expect(page.getByRole('button', { name: 'Close' })).toBeInViewport();
      await expectAccessible(page);
      await save(page, {}, 'Close');
    }
  });
}
