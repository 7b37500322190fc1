import AxeBuilder from '@axe-core/playwright';
import { ADMINISTRATOR } from '../../backend/tests/support/api-client';
import { expect } from './fixtures';

export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea'));

/** A string is the whole label. Inside an open sheet, only the sheet's buttons count. */
export async function tap(page, name, role = 'button') {
  const sheet = page.getByRole('dialog');
  const scope = (await sheet.count()) > 0 ? sheet : page;
  await scope.getByRole(role, { name, exact: true }).click();
}

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Fills the open sheet in, saves it and waits for it to go. */
export async function save(page, values = {}, label = 'Save') {
  await fill(page, values);
  await tap(page, label);
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export const expectFieldError = (page, label, message) =>
  expect(field(page, label)).toHaveAccessibleDescription(message);

export const card = (page, name) => page.getByRole('button', { name: new RegExp(`^${name},`) });

export async function signIn(page, { email, password } = ADMINISTRATOR) {
  await fill(page, { 'E-mail': email, Password: password });
  await tap(page, 'Sign in');
}

/** Signs in through the form, with the browser's clock at the server's, and opens a tab. */
export async function openTab(page, server, tab) {
  await page.clock.install({ time: server.clock.now() });
  await page.goto(`${server.url}/admin`);
  await signIn(page);
  await tap(page, tab, 'tab');
  await expect(page.getByRole('heading', { name: tab, exact: true })).toBeVisible();
}

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    serious.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
  ).toEqual([]);
}
