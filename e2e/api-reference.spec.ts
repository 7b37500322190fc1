import { expect, test } from './support/fixtures';

/** What the page's content security policy has blocked. Zod's test for `eval` expects a no. */
async function watchBlocked(page) {
  const blocked = [];
  await page.exposeFunction('noteBlocked', (what) => what === 'eval' || blocked.push(what));
  await page.addInitScript(() =>
    document.addEventListener('securitypolicyviolation', (event) =>
      window.noteBlocked(event.blockedURI),
    ),
  );
  return blocked;
}

test('the API reference shows the routes and calls one, asking no other host', async ({
  page,
  bareServer,
}) => {
  const blocked = await watchBlocked(page);
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto(`${bareServer.url}/docs`);
  await expect(page.getByRole('heading', { name: 'Doorplate API' })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Check that Doorplate answers' })).toBeVisible();

  await page.getByRole('button', { name: /Test Request.*\/health/ }).click();
  const reply = page.waitForResponse(`${bareServer.url}/health`);
  await page.getByRole('button', { name: /^Send/ }).first().click();
  expect((await reply).status()).toBe(200);
  expect(blocked).toEqual([]);
});

test('the app runs under its content security policy, which stops inline script', async ({
  page,
  bareServer,
}) => {
  const blocked = await watchBlocked(page);
  await page.goto(`${bareServer.url}/admin/setup`);
  await expect(page.getByRole('textbox').first()).toBeVisible();
  expect(blocked).toEqual([]);

  await page.evaluate(() => {
    const script = document.createElement('script');
    script.textContent = 'window.ranInline = true';
    document.body.append(script);
  });
  await expect.poll(() => blocked).toEqual(['inline']);
  expect(await page.evaluate(() => window.ranInline)).toBeUndefined();
});
