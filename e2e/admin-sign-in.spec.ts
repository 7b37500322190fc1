import { ADMINISTRATOR, KIOSK_PIN, SETUP_TOKEN } from '../backend/tests/support/api-client';
import { card, expectFieldError, field, fill, openTab, save, signIn, tap } from './support/admin';
import { expect, test } from './support/fixtures';

const colleague = {
  displayName: 'Second',
  email: 'second@example.com',
  password: 'another long one',
};
const setupValues = {
  'Organisation name': 'Example Ltd',
  'Your name': ADMINISTRATOR.displayName,
  'E-mail': ADMINISTRATOR.email,
  Password: ADMINISTRATOR.password,
  'Kiosk PIN': KIOSK_PIN,
};
const storedToken = (page) => page.evaluate(() => sessionStorage.getItem('doorplate.admin-token'));

test.use({ timezoneId: 'Asia/Tokyo' });

test('the printed link leads through set-up and a first room to a paired door', async ({
  page,
  context,
  bareServer,
}) => {
  await page.goto(`${bareServer.url}/admin/setup?token=${SETUP_TOKEN}`);
  await expect(page.getByRole('button', { name: 'Timezone, Asia/Tokyo' })).toBeVisible();
  await fill(page, setupValues);
  await tap(page, 'Finish set-up');

  await expect(page.getByText('Add your first room')).toBeVisible();
  expect(page.url()).toBe(`${bareServer.url}/admin/rooms`);
  await tap(page, 'Add room');
  await save(page, { Name: 'Birch', Capacity: '8' });
  await expect(page.getByText(`${bareServer.url}/door`, { exact: true })).toBeVisible();

  const door = await context.newPage();
  const started = door.waitForResponse('**/devices/pair-start');
  await door.goto(bareServer.url);
  await tap(door, /^Door tablet/);
  const { code } = await (await started).json();

  await tap(page, 'Enter the code');
  await save(
    page,
    { 'Pairing code': ` ${code.slice(0, 3)} ${code.slice(3)}`.toLowerCase() },
    'Pair',
  );
  await expect(page.getByText('Next, put Birch on its door')).toHaveCount(0);
  await expect(door.getByText('Vacant', { exact: true }).first()).toBeVisible();
  await tap(page, 'Devices', 'tab');
  await expect(card(page, 'Birch tablet')).toContainText('Online');

  await door.goto(bareServer.url);
  await expect(door).toHaveURL(`${bareServer.url}/door`);
});

test('set-up asks for the token when the link has none or a wrong one', async ({
  page,
  bareServer,
}) => {
  await page.goto(`${bareServer.url}/admin`);
  await expect(field(page, 'Set-up token')).toBeVisible();

  await page.goto(`${bareServer.url}/admin/setup?token=old`);
  await fill(page, { ...setupValues, 'Kiosk PIN': '123' });
  await tap(page, /^Timezone/);
  await fill(page, { 'Search by city or region': 'new york' });
  await tap(page, 'America/New York');
  await tap(page, 'Finish set-up');
  await expectFieldError(page, 'Kiosk PIN', 'Enter 6 to 32 digits');

  await fill(page, { 'Kiosk PIN': KIOSK_PIN });
  await tap(page, 'Finish set-up');
  await expect(page.getByRole('alert')).toContainText(/token|link/);
  await fill(page, { 'Set-up token': SETUP_TOKEN });
  await tap(page, 'Finish set-up');
  await tap(page, 'Settings', 'tab');
  await expect(card(page, 'Timezone and clock')).toContainText('America/New York');
});

test('sign-in shows both errors, and takes an e-mail in any case with stray spaces', async ({
  page,
  site,
}) => {
  const { id } = await site.admin.ok.post('/administrators', colleague);
  await site.admin.ok.delete(`/administrators/${id}`);
  await page.goto(`${site.url}/admin/setup?token=${SETUP_TOKEN}`);
  await expect(page).toHaveURL(/\/admin\/sign-in/);

  await signIn(page, { ...ADMINISTRATOR, password: 'not the password' });
  await expect(page.getByRole('alert')).toHaveText('Wrong e-mail or password');
  await signIn(page, colleague);
  await expect(page.getByRole('alert')).toHaveText('Not an administrator');
  await fill(page, { 'E-mail': ' Admin@Example.COM ', Password: ADMINISTRATOR.password });
  await page.keyboard.press('Enter');
  await expect(card(page, 'Birch')).toBeVisible();
});

test('a sign-in lasts for the tab, and a 401 returns to sign-in', async ({
  page,
  context,
  site,
}) => {
  await openTab(page, site, 'Devices');
  await page.reload();
  await expect(page.getByText('No tablets yet')).toBeVisible();

  const other = await context.newPage();
  await other.goto(`${site.url}/admin/settings`);
  await expect(other).toHaveURL(`${site.url}/admin/sign-in`);

  await site.client(await storedToken(page)).ok.post('/auth/logout');
  await expect(page.getByText('Your sign-in has ended')).toBeVisible();
  expect(await storedToken(page)).toBeNull();
  await signIn(page);
  await expect(card(page, 'Birch')).toBeVisible();
});

test.describe('a sign-in that ends during an edit', () => {
  test.beforeEach(async ({ page, site }) => {
    await openTab(page, site, 'Rooms');
    await tap(page, 'Add room');
    await fill(page, { Name: 'Cedar', Capacity: '4' });
    await site.client(await storedToken(page)).ok.post('/auth/logout');
    await expect(page.getByText('What you entered is kept')).toBeVisible();
  });

  test('is renewed in the sheet, and the edit is then saved', async ({ page }) => {
    expect(await storedToken(page)).toBeNull();
    await signIn(page);
    await expect(field(page, 'Name')).toHaveValue('Cedar');
    await save(page);
    await expect(card(page, 'Cedar')).toBeVisible();
  });

  test('returns to sign-in once the edit is discarded', async ({ page, site }) => {
    await tap(page, 'Close');
    await tap(page, 'Discard');
    await expect(page).toHaveURL(`${site.url}/admin/sign-in`);
    await expect(card(page, 'Birch')).toHaveCount(0);
  });
});

test('Sign out ends the sign-in on the server', async ({ page, site }) => {
  await openTab(page, site, 'Settings');
  const client = site.client(await storedToken(page));
  await tap(page, 'Sign out');
  await expect(page).toHaveURL(`${site.url}/admin/sign-in`);
  expect((await client.get('/rooms')).status).toBe(401);
});

test('Sign out with the server down says so, and can still forget the sign-in', async ({
  page,
  site,
}) => {
  await openTab(page, site, 'Settings');
  site.failWith('down');
  await tap(page, 'Sign out');
  await tap(page, 'Sign out here');
  await expect(field(page, 'E-mail')).toBeVisible();
  expect(await storedToken(page)).toBeNull();
});

test('an administrator changes their password', async ({ page, site }) => {
  await openTab(page, site, 'Settings');
  await tap(page, 'Change password');
  await fill(page, { 'Current password': 'a wrong one', 'New password': 'a brand new one' });
  await tap(page, 'Save');
  await expectFieldError(page, 'Current password', /password/);
  await save(page, { 'Current password': ADMINISTRATOR.password });
  await tap(page, 'Sign out');
  await signIn(page, { ...ADMINISTRATOR, password: 'a brand new one' });
  await expect(card(page, 'Birch')).toBeVisible();
});

test('administrators are added and removed, never the last', async ({ page, site }) => {
  await openTab(page, site, 'Settings');
  await tap(page, 'Add administrator');
  await fill(page, { Name: 'Second', 'E-mail': ADMINISTRATOR.email, Password: colleague.password });
  await tap(page, 'Save');
  await expectFieldError(page, 'E-mail', /already/);
  await save(page, { 'E-mail': colleague.email });
  await tap(page, 'Remove Second');
  await save(page, {}, 'Remove access');
  await expect(page.getByRole('button', { name: /^Remove/ })).toHaveCount(0);
  expect((await site.client().post('/auth/login', colleague)).status).toBe(403);
});

test('the door downloads none of the admin area', async ({ page, site }) => {
  async function scriptsOf(path, shown) {
    await page.goto(site.url + path);
    await expect(shown).toBeVisible();
    return page.evaluate(async () => {
      const sources = performance
        .getEntriesByType('resource')
        .filter(({ name }) => name.endsWith('.js'))
        .map(({ name }) => fetch(name));
      return (await Promise.all(sources.map(async (reply) => (await reply).text()))).join();
    });
  }
  // From the admin screens, the query library and the form library.
  const marks = ['Add your first room', 'refetchOnWindowFocus', 'shouldFocusError'];
  const marksIn = (code) => marks.filter((mark) => code.includes(mark));
  expect(marksIn(await scriptsOf('/door', page.getByText('Pair this tablet')))).toEqual([]);
  expect(marksIn(await scriptsOf('/admin', field(page, 'E-mail')))).toEqual(marks);
});
