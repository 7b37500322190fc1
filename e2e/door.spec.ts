import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { startSite } from '../backend/tests/support/site';
import { writeDoorWorker } from '../mobile/scripts/door-worker.js';
import { doorOn, loggedTypes, meetingInUse, openDoor } from './support/door';
import { at, expect, test } from './support/fixtures';

test('a double tap acts once, and presses nothing that appears under it', async ({
  page,
  site,
}) => {
  await site.book('10:00', '11:00');
  const door = await openDoor(page, site);
  await door.moveTo('10:03');
  await door.band.getByRole('button', { name: 'Check in' }).dblclick();
  await door.shows('In use');
  await expect(door.sheet).toBeHidden();
  await door.band.getByRole('button', { name: 'End meeting' }).dblclick();
  await expect(door.sheet.getByRole('button', { name: 'Keep going' })).toBeEnabled();
  await expect.poll(() => loggedTypes(site)).toEqual(['check_in']);
});

test('Extend is written to the calendar, and then hidden by the next meeting', async ({
  page,
  site,
}) => {
  await site.book('11:20', '12:00');
  const door = await meetingInUse(page, site);
  await door.tap('Extend');
  await expect(door.sheet.getByRole('button', { name: /\+30 min/ })).toBeDisabled();
  await door.choose('+15 min');
  await expect.poll(() => site.groupware.get(door.record.externalId).end).toBe(at('11:15'));
  await expect(door.band.getByRole('button')).toHaveText(['End meeting']);
});

test('Use now loses to a booking that the server had not yet imported', async ({ page, site }) => {
  const door = await openDoor(page, site);
  await door.moveTo('13:01');
  site.groupware.put({ start: at('13:15'), end: at('14:00') });
  await door.tap('Use now');
  await door.choose('Book until 13:31');
  await expect(page.getByText('Room was just booked elsewhere')).toBeVisible();
  await expect(door.band).toContainText('Free until 13:15');

  await door.tap('Use now');
  await expect(door.sheet.getByRole('radio')).toHaveText([/^Until 13:15/]);
});

test('a sheet stays while it is touched, and closes when left', async ({ page, site }) => {
  await page.clock.install();
  const door = await openDoor(page, site);
  await door.tap('Use now');
  await page.clock.fastForward(20_000);
  await door.sheet.getByRole('radio', { name: /60 min/ }).click();
  await page.clock.fastForward(15_000);
  await expect(door.sheet.getByRole('radio', { checked: true })).toContainText('60 min');
  await page.clock.fastForward(15_000);
  await expect(door.sheet).toBeHidden();
});

test('Admin unlock syncs and unpairs', async ({ page, site }) => {
  const door = await openDoor(page, site);
  await door.unlock('000000');
  await expect(door.sheet.getByText('Wrong PIN')).toBeVisible();
  await door.choose('Close');
  await expect(door.sheet).toBeHidden();

  await door.unlock();
  const [{ appVersion }] = (await site.admin.ok.get('/devices')).devices;
  expect(appVersion).toMatch(/^\d+\.\d+/);
  await expect(door.sheet.getByText(appVersion, { exact: true })).toBeVisible();
  site.groupware.put({ start: at('10:00'), end: at('11:00') });
  await door.choose('Force sync');
  await expect(door.next).toContainText('Sprint review');

  await door.choose('Unpair device');
  await door.choose(/^Unpair$/);
  await expect(page.getByText('Pair this tablet with a room')).toBeVisible();
  expect(await site.admin.ok.get('/devices')).toEqual({ devices: [] });
});

test.describe('on a tablet set to New York', () => {
  test.use({ timezoneId: 'America/New_York', serverOptions: { timezone: 'Europe/Berlin' } });

  test('the door shows the organisation’s time, in its style', async ({ page, site }) => {
    await site.book('13:00', '14:00');
    const door = await openDoor(page, site);
    await expect(door.band).toContainText('Free until 14:00');
    await site.admin.ok.patch('/settings', { clockHours: 12 });
    await expect(door.next).toContainText('2:00–3:00 PM');
  });
});

test('the door runs without what a plain-HTTP address lacks', async ({ page, site }) => {
  await page.addInitScript(() => {
    for (const name of ['randomUUID', 'subtle']) delete Crypto.prototype[name];
    for (const name of ['serviceWorker', 'wakeLock']) delete Navigator.prototype[name];
  });
  const door = await meetingInUse(page, site);
  await door.unlock();
  await expect(door.sheet.getByRole('button', { name: 'Force sync' })).toBeVisible();
});

test('opening the door signs an administrator out of that tab', async ({ page, site }) => {
  await page.goto(`${site.url}/health`);
  await page.evaluate(() => sessionStorage.setItem('doorplate.admin-token', 'token'));
  await openDoor(page, site);
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

for (const hasWorker of [true, false]) {
  test(`a new release waits until the room is vacant, ${hasWorker ? 'with' : 'without'} a service worker`, async ({
    page,
  }) => {
    const webDir = mkdtempSync(path.join(tmpdir(), 'doorplate-web-'));
    cpSync(path.join(import.meta.dirname, '../dist/web'), webDir, { recursive: true });
    const site = await startSite({ running: true, webDir });
    if (!hasWorker) await page.addInitScript(() => delete Navigator.prototype.serviceWorker);
    await page.clock.install();
    const door = await meetingInUse(page, site);

    const index = path.join(webDir, 'index.html');
    const html = readFileSync(index, 'utf8');
    const [script] = /\/_expo[^"]+entry-\w+\.js/.exec(html);
    const newScript = script.replace('entry-', 'entry-new');
    cpSync(webDir + script, webDir + newScript);
    writeFileSync(index, html.replace(script, newScript));
    await writeDoorWorker(webDir);
    rmSync(path.join(webDir, 'door-worker.js.gz'));

    const releaseAfterCheck = async () => {
      await door.passMinutes(5);
      await page.waitForTimeout(1000);
      return page.locator('script[src*="entry-"]').getAttribute('src');
    };
    for (let check = 0; check < 3; check++) expect(await releaseAfterCheck()).toBe(script);
    await door.moveTo('11:30');
    await expect.poll(releaseAfterCheck, { timeout: 60_000 }).toBe(newScript);
    await doorOn(page).shows('Vacant');
    await site.stop();
    rmSync(webDir, { recursive: true });
  });
}
