import { expectAccessible, field, tap } from './support/admin';
import { expect, test } from './support/fixtures';

test('an unknown admin address says so, and leads to the start', async ({ page, site }) => {
  await page.goto(`${site.url}/admin/nowhere`);
  await expect(page.getByText('There is no such page')).toBeVisible();
  await expectAccessible(page);
  await tap(page, 'Go to the start');
  await expect(page.getByText('What is this device for?')).toBeVisible();
});

test('an admin area that fails to download says so, and Try again fetches it', async ({
  page,
  site,
}) => {
  await page.route('**/area-*.js', (route) => route.abort());
  await page.goto(`${site.url}/admin`);
  await expect(page.getByText('The admin area could not be downloaded')).toBeVisible();
  await expectAccessible(page);
  await page.unroute('**/area-*.js');
  await tap(page, 'Try again');
  await expect(field(page, 'E-mail')).toBeVisible();
});
