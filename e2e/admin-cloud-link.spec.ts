import { startGoogleGroupware } from '../backend/tests/support/groupware/google';
import { startMicrosoftGroupware } from '../backend/tests/support/groupware/microsoft';
import { card, field, fill, openTab, save, tap } from './support/admin';
import { at, expect, test } from './support/fixtures';

const FORMS = [
  {
    provider: 'Microsoft 365',
    start: startMicrosoftGroupware,
    secret: 'Client secret',
    wrong: { 'Client secret': 'not the secret' },
    values: (link) => ({
      'Tenant id': link.tenantId,
      'Application id': link.clientId,
      'Client secret': link.clientSecret,
    }),
  },
  {
    provider: 'Google Workspace',
    start: startGoogleGroupware,
    secret: 'Service account key',
    wrong: { 'Service account key': '{ "type": "service_account" }' },
    values: (link) => ({
      // As the downloaded file has it.
      'Service account key': `${JSON.stringify(JSON.parse(link.serviceAccountKey), null, 2)}\n`,
      'Act as': link.impersonate,
    }),
  },
];

for (const { provider, start, secret, wrong, values } of FORMS) {
  const withCloud = test.extend({
    cloud: async ({ context: _context }, use) => {
      const cloud = await start();
      await use(cloud);
      await cloud.close();
    },
    serverOptions: ({ cloud }, use) => use(cloud.options),
  });

  withCloud(`${provider} is linked, and its rooms are added`, async ({ page, site, cloud }) => {
    await cloud.addMeeting(await cloud.addRoom('Cedar'), {
      start: Date.parse(at('13:00')),
      end: Date.parse(at('14:00')),
    });
    await site.admin.ok.delete(`/rooms/${site.room.id}`);
    await site.admin.ok.delete('/calendar');
    await openTab(page, site, 'Settings');
    await card(page, 'Link a calendar').click();
    await tap(page, provider, 'radio');
    await fill(page, { ...values(cloud.link), ...wrong });
    await tap(page, 'Test and save');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(/secret|key/);

    await save(page, values(cloud.link), 'Test and save');
    await tap(page, provider);
    await expect(field(page, secret)).toHaveValue('');
    await save(page, {}, 'Close');

    await tap(page, 'Add all');
    await expect(page.getByText('1 room added')).toBeVisible();
    await tap(page, 'Rooms', 'tab');
    expect(await card(page, 'Cedar').textContent()).toContain('Free until 13:00');
  });
}
