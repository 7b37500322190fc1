import { organisationSettings, settingsChange, timeZoneList } from '@doorplate/core';
import { OPEN } from '../middleware/guards';
import { loadOrganisation } from '../services/organisations';
import { updateSettings } from '../services/settings';
import type { Routes } from './route-plugin';

const tags = ['Settings'];

export const settingsRoutes: Routes = async (app, { context }) => {
  app.get('/settings', {
    schema: {
      tags,
      summary: "Read the organisation's settings",
      response: { 200: organisationSettings },
    },
    handler: ({ admin }) => loadOrganisation(context.db, admin.orgId),
  });

  app.patch('/settings', {
    schema: {
      tags,
      summary: 'Change settings',
      body: settingsChange,
      response: { 200: organisationSettings },
    },
    handler: ({ admin, body }) => updateSettings(context, admin.orgId, body),
  });

  // The native app's JavaScript engine has no list of its own.
  app.get('/timezones', {
    config: OPEN,
    schema: { tags, summary: 'List the time zones', response: { 200: timeZoneList } },
    handler: () => ({ timezones: [...new Set([...Intl.supportedValuesOf('timeZone'), 'UTC'])] }),
  });
};
