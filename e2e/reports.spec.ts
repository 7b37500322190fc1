import AxeBuilder from '@axe-core/playwright';
import { readFileSync } from 'node:fs';
import { ADMINISTRATOR } from '../backend/tests/support/api-client';
import { addHistory } from '../demo/history';
import { at, expect, test } from './support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

const button = (page, name) => page.getByRole('button', { name });
const tab = (page, name) => page.getByRole('tab', { name });
const roomRows = (page) => page.getByRole('row').filter({ has: page.getByRole('cell') });

async function openReports(page, site) {
  await page.goto(`${site.url}/admin`);
  await page.getByLabel('E-mail').fill(ADMINISTRATOR.email);
  await page.getByLabel('Password', { exact: true }).fill(ADMINISTRATOR.password);
  await button(page, 'Sign in').click();
  await tab(page, 'Reports').click();
}

async function closeSheet(page) {
  await button(page, 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function download(page, name) {
  const [file] = await Promise.all([page.waitForEvent('download'), button(page, name).click()]);
  return { name: file.suggestedFilename(), text: readFileSync(await file.path(), 'utf8') };
}

/** In Birch, 10:00 to 11:00 is used, with a check-in that arrives late, and 14:00 is released. */
async function oneUsedOneReleased(site) {
  await site.book('10:00', '11:00', { subject: '定例会議' });
  await site.book('14:00', '15:00', { subject: '=1+1' });
  const tablet = await site.pairTablet(site.room.id);
  const [{ id: bookingId }] = (await tablet.poll()).bookings;
  site.clock.set(at('10:05'));
  await tablet.act('check_in', { bookingId, at: at('10:00') });
  site.clock.set(at('10:55'));
  await tablet.act('alarm_fired', { bookingId, end: at('11:00') });
  site.clock.set(at('14:10'));
  await tablet.poll();
}

async function withHistory(site, names: string[], days: number) {
  for (const name of names) await site.addRoom({ name });
  await addHistory(site.internals().context, { days });
}

test('acceptance check 11: Report', async ({ page, site }) => {
  await oneUsedOneReleased(site);
  await openReports(page, site);
  await expect(button(page, 'No-show rate, 50%, 1 of 2 bookings')).toBeVisible();
  await expect(roomRows(page).getByRole('cell')).toHaveText([
    'Birch',
    '11%',
    '2',
    '50%',
    '60 min',
    '60 min',
  ]);
  await expect(page.getByRole('img', { name: /^Daily utilisation/ })).toContainText('4 Mar');
  await expect(page.getByRole('img', { name: /^No-show rate/ })).toContainText('50%');
  await expect(page.getByRole('img', { name: /^Average booked/ })).toContainText('60');

  await button(page, 'Utilisation, 11%').click();
  await expect(page.getByRole('dialog')).toContainText('60used minutes÷540working minutes=11%');
});

test('acceptance check 12: Delete room', async ({ page, site }) => {
  await oneUsedOneReleased(site);
  await openReports(page, site);
  await expect(roomRows(page)).toContainText('Birch');
  await tab(page, 'Rooms').click();
  await button(page, /^Birch/).click();
  await button(page, 'Delete room').click();
  await button(page, /^Delete/).click();
  await expect(page.getByText('Add your first room')).toBeVisible();

  await tab(page, 'Reports').click();
  await expect(roomRows(page)).toContainText('Birch (removed)');
  await tab(page, 'Entry and exit log').click();
  await expect(button(page, /Checked in · Birch \(removed\)/)).toBeVisible();
});

test("the log filters, and a row opens its booking's story", async ({ page, site }) => {
  await oneUsedOneReleased(site);
  await site.runJob('everyMinute');
  await openReports(page, site);
  await tab(page, 'Entry and exit log').click();
  await expect(page.getByRole('heading', { name: 'Today, Thursday 4 March 2027' })).toBeVisible();
  await expect(button(page, /· Birch ·/)).toHaveText([
    /^14:10Released as a no-showBirch=1\+1A\. Lind$/,
    /^10:55End alarm rangBirch定例会議A\. Lind/,
    /^10:00Checked inBirch定例会議A\. Lind.+Sent late$/,
  ]);

  await button(page, /Checked in · Birch/).click();
  await expect(page.getByRole('dialog').getByRole('listitem')).toHaveText([
    /^Booked in the calendar10:00–11:00/,
    /^Checked in.*arrived at 10:05/,
    /^End alarm rang/,
    /^Ended with no check-out.*11:00$/,
  ]);
  await closeSheet(page);

  await button(page, 'All events').click();
  await page.getByRole('radio', { name: 'Released as a no-show' }).click();
  await expect(button(page, /· Birch ·/)).toHaveText([/^14:10Released/]);
});

test('exports what each view shows', async ({ page, site }) => {
  await oneUsedOneReleased(site);
  await openReports(page, site);
  expect(await download(page, 'Export CSV')).toEqual({
    name: 'usage-by-room-2027-02-03-to-2027-03-04.csv',
    text: expect.stringMatching(/^\uFEFFname,.*\r\nBirch,8,0\.1111,60,540,/),
  });
  expect((await download(page, 'Export the days as CSV')).text).toContain('2027-03-04,0.1111,60,');

  await tab(page, 'Entry and exit log').click();
  const { text } = await download(page, 'Export CSV');
  expect(text).toContain("Birch,auto_cancel,'=1+1,");
  expect(text).toContain('Birch,check_in,定例会議,');

  site.failWith(500, /\.csv/);
  await button(page, 'Export CSV').click();
  await expect(page.getByRole('alert')).toContainText('The file was not saved');
});

test('takes a period from presets or the picker, and recovers from a failure', async ({
  page,
  site,
}) => {
  await oneUsedOneReleased(site);
  await openReports(page, site);
  await button(page, 'Last 30 days').click();
  await page.getByRole('radio', { name: 'Last month' }).click();
  await expect(page.getByText('No activity in this period')).toBeVisible();

  await button(page, 'Last month').click();
  await button(page, /^26 February 2027/).click();
  await button(page, 'Next month').click();
  await expect(button(page, /^5 March 2027/)).toBeDisabled();
  await button(page, /^4 March 2027/).click();
  site.failWith(500, /^\/reports\?/);
  await button(page, 'Show 26 Feb – 4 Mar 2027').click();
  await expect(page.getByText('Could not load the report')).toBeVisible();
  site.failWith(null);
  await button(page, 'Try again').click();
  await expect(button(page, 'No-show rate, 50%')).toBeVisible();
});

test("the table sorts, and a row opens that room's report and log", async ({ page, site }) => {
  await withHistory(site, ['Alder', 'Cedar'], 20);
  await openReports(page, site);
  const { rooms } = await site.admin.ok.get('/reports');
  const namesBy = (field) => rooms.toSorted((a, b) => b[field] - a[field]).map(({ name }) => name);
  await expect(roomRows(page)).toContainText(namesBy('utilisation'));
  await button(page, 'Sort by No-show').click();
  await expect(roomRows(page)).toContainText(namesBy('noShowRate'));
  await button(page, 'No-show, sorted descending').click();
  await expect(roomRows(page)).toContainText(namesBy('noShowRate').reverse());

  await page.getByRole('row', { name: /^Cedar/ }).click();
  const { noShows, bookings } = rooms.find(({ name }) => name === 'Cedar');
  await expect(button(page, `${noShows} of ${bookings} bookings`)).toBeVisible();
  await button(page, 'Open this room’s log').click();
  await expect(button(page, /· Cedar ·/).nth(10)).toBeVisible();
  await expect(button(page, /· (Alder|Birch) ·/)).toHaveCount(0);
  await button(page, 'Back to all rooms').click();
  await expect(button(page, /· Alder ·/).first()).toBeVisible();
});

test('the log scrolls to its end, and keeps few rows in the page', async ({ page, site }) => {
  await withHistory(site, ['Alder', 'Cedar'], 20);
  await openReports(page, site);
  await tab(page, 'Entry and exit log').click();
  await button(page, /· Alder ·/)
    .first()
    .hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(page.getByText('Nothing earlier in this period')).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect(page.getByRole('heading', { name: 'Friday 12 February 2027' })).toBeVisible();
  expect((await site.storedEvents()).length).toBeGreaterThan(400);
  await expect.poll(() => button(page, /^\d\d:\d\d · /).count()).toBeLessThan(200);
});

for (const [width, colorScheme] of [
  [390, 'dark'],
  [1280, 'light'],
] as const) {
  test(`is accessible and fits at ${width} wide, ${colorScheme}`, async ({ page, site }) => {
    await withHistory(site, ['The boardroom on the fourteenth floor of the east wing'], 45);
    await page.setViewportSize({ width, height: 844 });
    await page.emulateMedia({ colorScheme });
    await openReports(page, site);
    const violations = async () =>
      (
        await new AxeBuilder({ page }).withTags(['wcag2a', 'wcag2aa', 'wcag21aa']).analyze()
      ).violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    await expect(page.getByRole('img', { name: /^Daily utilisation/ })).toContainText('100%');
    expect(await violations()).toEqual([]);
    for (const cell of await roomRows(page).first().getByRole('cell').all()) {
      const box = await cell.boundingBox();
      expect(box.width).toBeGreaterThan(40);
      expect(box.x + box.width).toBeLessThan(width);
    }
    await tab(page, 'Entry and exit log').click();
    await expect(button(page, /· Birch ·/).first()).toBeVisible();
    expect(await violations()).toEqual([]);
  });
}
