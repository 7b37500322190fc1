import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { expect, test } from './support/fixtures';

test('the demo prints a sign-in that works, has history, and leaves nothing behind', async ({
  page,
}) => {
  const demo = spawn(process.execPath, ['--import', 'tsx', 'demo/run.ts'], {
    env: { ...process.env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(demo, 'exit');
  let printed = '';
  demo.stdout.on('data', (text) => (printed += text));
  const after = (label: string) => new RegExp(`${label} +(\\S+?)\\.?\n`).exec(printed)?.[1];
  try {
    await expect.poll(() => after('its folder,'), { timeout: 90_000 }).toBeDefined();
    expect(existsSync(after('its folder,'))).toBe(true);
    await page.goto(after('Admin area'));
    await page.getByLabel('E-mail').fill(after('E-mail'));
    await page.getByLabel('Password', { exact: true }).fill(after('Password'));
    await page.getByRole('button', { name: 'Sign in' }).click();
    await expect(page.getByRole('button', { name: /^Alder/ })).toBeVisible();
    await page.getByRole('tab', { name: 'Reports' }).click();
    await expect(page.getByText('versus the 30 days before')).toBeVisible();
    await expect(page.getByRole('row', { name: /Utilisation \d+%/ })).toHaveCount(6);
  } finally {
    demo.kill('SIGINT');
    await exited;
  }
  expect(existsSync(after('its folder,'))).toBe(false);
});
