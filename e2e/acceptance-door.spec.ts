import { doorOn, listenForSound, loggedTypes, meetingInUse, openDoor } from './support/door';
import { at, expect, test } from './support/fixtures';

const AMBER = 'rgb(251, 191, 36)';
const GREEN = 'rgb(21, 128, 61)';
const minuteOf = (instant: number) => new Date(instant).toISOString().slice(11, 16);

test('1. Pairing', async ({ page, site }) => {
  await page.goto(`${site.url}/door`);
  const code = page.getByRole('img', { name: /^Pairing code/ });
  await expect(page.getByText(/New code in (10:00|9:\d\d)/)).toBeVisible();
  await site.admin.ok.post(`/rooms/${site.room.id}/pair`, { code: await code.textContent() });
  await doorOn(page).shows('Vacant');
  await expect(page.getByRole('heading', { name: 'Birch' })).toBeVisible();
});

test('2. Awaiting check-in', async ({ page, site }) => {
  await site.book('10:00', '11:00');
  const door = await openDoor(page, site);
  await door.moveTo('09:58');
  await door.shows('Awaiting check-in');
  await expect(door.band).toHaveCSS('background-color', AMBER);
  await expect(door.band.getByRole('timer')).toHaveText(/Released in\s*11:\d\d/);
  await expect(door.band).toContainText('Sprint review10:00–11:00 · A. Lind');
});

test('3. Check-in', async ({ page, site }) => {
  await site.book('10:00', '11:00');
  const door = await openDoor(page, site);
  await door.moveTo('10:03');
  await door.tap('Check in');
  await door.shows('In use');
  await expect.poll(() => loggedTypes(site)).toEqual(['check_in']);
  expect(minuteOf((await site.storedEvents())[0].at)).toBe('10:03');
});

test('4. Auto-cancel', async ({ page, site }) => {
  const { externalId } = await site.book('10:00', '11:00');
  const door = await openDoor(page, site);
  await door.moveTo('09:58');
  await door.shows('Awaiting check-in');
  await door.moveTo('10:09:58');
  await door.shows('Vacant');
  await expect(door.band).toHaveCSS('background-color', GREEN);
  await expect(door.band.getByText('Released', { exact: true })).toBeVisible();
  await expect.poll(() => site.groupware.get(externalId).status).toBe('cancelled');
  expect(await site.storedBookings()).toMatchObject([{ state: 'auto_cancelled' }]);
});

test('5. Use now limit', async ({ page, site }) => {
  await site.book('14:00', '15:00');
  const door = await openDoor(page, site);
  await door.moveTo('13:25');
  await door.tap('Use now');
  const choices = (disabled: boolean) => door.sheet.getByRole('radio', { disabled });
  await expect(choices(false)).toHaveText(['15 minuntil 13:40', '30 minuntil 13:55']);
  await expect(choices(true)).toHaveText(['45 minbooked', '60 minbooked']);

  await door.choose('Book until 13:55');
  await door.shows('In use');
  await expect
    .poll(() => site.groupware.all())
    .toContainEqual(expect.objectContaining({ subject: 'Instant meeting', end: at('13:55') }));
});

test('6. Use now disabled', async ({ page, site }) => {
  await site.book('14:00', '15:00');
  const door = await openDoor(page, site);
  await door.moveTo('13:55');
  await door.shows('Vacant');
  await expect(door.band.getByRole('button', { name: 'Check in' })).toBeEnabled();
  await expect(door.band.getByRole('button', { name: 'Use now' })).toBeDisabled();
  await expect(door.band.getByText('Next meeting soon')).toBeVisible();
});

test('7. Alarm', async ({ page, site }) => {
  const sounds = await listenForSound(page);
  const door = await meetingInUse(page, site);
  await door.moveTo('10:54');
  await expect(door.alarm).toBeHidden();
  expect(await sounds()).toEqual([]);

  await door.moveTo('10:54:58');
  await expect(door.alarm).toContainText('5 minutes left');
  await expect.poll(sounds).toMatchObject([{ source: expect.stringMatching(/chime\.\w+\.wav/) }]);
  await expect.poll(() => loggedTypes(site)).toEqual(['check_in', 'alarm_fired']);
});

test('8. End early', async ({ page, site }) => {
  const door = await meetingInUse(page, site);
  await door.tap('End meeting');
  // The end is rounded up to the minute, and this clock is running.
  await door.moveTo('10:39:30');
  await door.choose('End meeting');
  await door.shows('Vacant');
  await expect.poll(() => loggedTypes(site)).toEqual(['check_in', 'check_out']);
  expect(await site.storedBookings()).toMatchObject([{ end: Date.parse(at('10:40')) }]);
  await expect.poll(() => site.groupware.get(door.record.externalId).end).toBe(at('10:40'));
});

test('9. Next strip', async ({ page, site }) => {
  await site.book('10:00', '11:00');
  await site.book('14:00', '15:00');
  const door = await openDoor(page, site);
  await door.moveTo('11:30');
  await expect(door.next).toContainText('14:00–15:00');
  await door.moveTo('15:00');
  await expect(door.next).toContainText('No further bookings today');
});

test.describe('10. Offline check-in', () => {
  async function checkInOffline(page, site) {
    await page.clock.install();
    const record = await site.book('10:00', '11:00');
    const door = await openDoor(page, site);
    await page.evaluate(() => navigator.serviceWorker.ready);
    await door.moveTo('10:02');
    site.failWith('down');
    await page.context().setOffline(true);
    await door.passMinutes(1);
    await expect(page.getByText('Offline · last sync 10:02')).toBeVisible();
    await door.tap('Check in');
    await door.shows('In use');
    expect(await loggedTypes(site)).toEqual([]);
    return { ...door, record };
  }

  async function reconnect(page, site, door) {
    site.failWith(null);
    await page.context().setOffline(false);
    await expect.poll(() => loggedTypes(site), { timeout: 30_000 }).toEqual(['check_in']);
    const [booking] = await site.storedBookings();
    expect([booking.state, minuteOf(booking.checkedInAt)]).toEqual(['checked_in', '10:03']);
    await expect(page.getByText(/Offline/)).toBeHidden();
    await door.shows('In use');
  }

  test('is stored with its original time', async ({ page, site }) => {
    const door = await checkInOffline(page, site);
    await door.passMinutes(3);
    await reconnect(page, site, door);
  });

  test('survives a reload while offline', async ({ page, site }) => {
    const door = await checkInOffline(page, site);
    await page.reload();
    await door.shows('In use');
    await reconnect(page, site, door);
  });

  test('keeps the booking when the network returns after the deadline', async ({ page, site }) => {
    const door = await checkInOffline(page, site);
    await door.passMinutes(17);
    await site.runJob('everyMinute');
    await reconnect(page, site, door);
    await site.sync();
    expect(site.groupware.all()).toEqual([door.record]);
  });
});
