import AxeBuilder from '@axe-core/playwright';
import { openDoor } from './support/door';
import { fillDay } from './support/door-browser';
import { at, expect, test } from './support/fixtures';

const SCREENS = [
  [1024, 600],
  [600, 1024],
  [1366, 1024],
  [390, 844],
  [844, 390],
];
const LONG_TITLE =
  '四半期レビューと来年度の予算計画 🎉 with every supplier of the migration programme '.repeat(2);

test('axe finds no serious fault in any state or sheet', async ({ page, site }) => {
  async function expectNoFault() {
    const { violations } = await new AxeBuilder({ page }).analyze();
    const serious = violations.filter(({ impact }) => ['serious', 'critical'].includes(impact));
    expect(serious.map(({ id, nodes }) => [id, nodes.map(({ html }) => html)])).toEqual([]);
  }
  async function inSheet(open: Promise<void>) {
    await open;
    await expect(door.sheet.getByRole('button', { disabled: false }).nth(1)).toBeInViewport();
    await expectNoFault();
    await door.choose('Close');
    await expect(door.sheet).toBeHidden();
  }

  await page.goto(`${site.url}/door`);
  await expect(page.getByText(/New code in/)).toBeVisible();
  await expectNoFault();

  await site.addRoom({ name: 'Cedar' });
  await site.book('10:00', '11:00');
  const door = await openDoor(page, site);
  await expectNoFault();
  await inSheet(door.tap('Use now'));
  await door.moveTo('10:00');
  await expect(page.getByTestId('free-rooms')).toContainText('Cedar');
  await expectNoFault();
  await door.tap('Check in');
  await expectNoFault();
  await inSheet(door.tap('Extend'));
  await inSheet(door.tap('End meeting'));
  await inSheet(door.unlock());
  await door.moveTo('10:55');
  await expect(door.alarm).toBeVisible();
  await expectNoFault();
  await door.moveTo('11:30');
  await site.admin.ok.patch(`/rooms/${site.room.id}`, { active: false });
  await door.shows('Out of service');
  await expectNoFault();
});

test('long names and 30 bookings push no button away, at any size', async ({ page, site }) => {
  async function expectButtonsInReach(count: number) {
    for (const [width, height] of SCREENS) {
      await page.setViewportSize({ width, height });
      await expect(page.getByRole('button')).toHaveCount(count);
      for (const button of await page.getByRole('button').all()) {
        await expect(button).toBeInViewport({ ratio: 1 });
        await button.click({ trial: true });
        const box = await button.boundingBox();
        expect(Math.min(box.width, box.height)).toBeGreaterThanOrEqual(64);
      }
    }
  }

  await site.admin.ok.patch(`/rooms/${site.room.id}`, { name: LONG_TITLE.slice(0, 59) });
  await site.admin.ok.patch('/settings', { clockHours: 12 });
  const meeting = { subject: LONG_TITLE, organiser: LONG_TITLE };
  await fillDay(site, at('12:00'), 30, meeting);
  await site.book('10:00', '10:30', meeting);
  await site.book('10:00', '11:00', meeting);
  const door = await openDoor(page, site);
  await door.moveTo('10:00');
  await expectButtonsInReach(2);
  await door.next.getByRole('button').click();
  await expectButtonsInReach(3);
  await door.moveTo('10:55');
  await expectButtonsInReach(2);
});
