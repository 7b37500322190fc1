import {
  isSettledPoll,
  listenForSound,
  loggedTypes,
  meetingInUse,
  moveClock,
  pairBrowser,
} from './support/door';
import { at, expect, test } from './support/fixtures';

// Playwright's locators count as a tap, and would lift the block. So none is used until the alarm
// has rung.
test('a browser that blocks sound says so, tells the server, and rings after a tap', async ({
  page,
  site,
}) => {
  await site.book('10:00', '11:00');
  const { act, poll } = await site.pairTablet(site.room.id);
  site.clock.set(at('10:00'));
  await act('check_in', { bookingId: (await poll()).bookings[0].id });
  const { id } = await pairBrowser(page, site);
  const doorCanSound = async () =>
    (await site.admin.ok.get('/devices')).devices.find((device) => device.id === id).canSound;

  // A new tab has no tap to inherit.
  const door = await page.context().newPage();
  await page.close();
  const heard = await listenForSound(door);
  const settled = door.waitForRequest(isSettledPoll, { timeout: 60_000 });
  await door.goto(`${site.url}/door`);
  await settled;
  await expect.poll(doorCanSound).toBe(false);

  await moveClock(door, site, '10:55');
  await expect.poll(() => loggedTypes(site)).toContain('alarm_fired');
  await expect(door.getByTestId('alarm')).toBeVisible();
  await expect(door.getByText('Tap to turn on sound')).toBeVisible();
  expect(await heard()).toEqual([]);

  await door.getByRole('button', { name: 'Extend' }).click();
  await expect(door.getByText('Tap to turn on sound')).toBeHidden();
  await expect.poll(doorCanSound).toBe(true);
  await door.getByRole('button', { name: /\+15 min/ }).click();
  await expect.poll(() => loggedTypes(site)).toContain('extend');
  await moveClock(door, site, '11:10');
  await expect.poll(heard).toHaveLength(1);
});

test('it sounds with the server down, after a reload, at the room’s volume', async ({
  page,
  site,
}) => {
  await page.clock.install();
  const sounds = await listenForSound(page);
  await site.admin.ok.patch(`/rooms/${site.room.id}`, { alarmVolume: 'low' });
  const door = await meetingInUse(page, site);
  await page.evaluate(() => navigator.serviceWorker.ready);
  await door.moveTo('10:53');
  site.failWith('down');
  await page.reload();
  await door.band.click({ position: { x: 30, y: 30 } });
  await door.passMinutes(2);
  await expect(door.alarm).toBeVisible();
  await expect.poll(sounds).toMatchObject([{ source: expect.stringContaining('chime_low') }]);
});

test.describe('the band', () => {
  async function coloursOverFourSeconds(page, site) {
    const door = await meetingInUse(page, site);
    await door.moveTo('10:55');
    await expect(door.alarm.getByRole('alert')).toContainText('5 minutes left');
    return door.alarm.evaluate(async (band) => {
      const colours = [];
      const note = () => colours.push(getComputedStyle(band).backgroundColor);
      new MutationObserver(note).observe(band, { attributes: true });
      await new Promise((resolve) => setTimeout(resolve, 4000));
      return colours;
    });
  }

  test('flashes, no more than once a second', async ({ page, site }) => {
    const colours = await coloursOverFourSeconds(page, site);
    expect(new Set(colours).size).toBe(2);
    expect(colours.length).toBeLessThanOrEqual(8);
  });

  test('holds still under reduced motion', async ({ page, site }) => {
    await page.emulateMedia({ reducedMotion: 'reduce' });
    expect(await coloursOverFourSeconds(page, site)).toEqual([]);
  });
});
