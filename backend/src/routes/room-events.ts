import { idParams } from '@doorplate/core';
import { bookingStory, logPage, logQuery } from '@doorplate/core/usage';
import { logScope, readLogPage, readStory } from '../services/reports/log';
import type { Routes } from './route-plugin';

const tags = ['Reports'];

export const roomEventRoutes: Routes = async (app, { context }) => {
  app.get('/room-events', {
    schema: {
      tags,
      summary: 'Read a page of the entry and exit log, newest first',
      querystring: logQuery,
      response: { 200: logPage },
    },
    handler: async ({ admin, query }) =>
      readLogPage(context.db, await logScope(context, admin.orgId, query), query),
  });

  app.get('/bookings/:id', {
    schema: {
      tags,
      summary: 'Read a booking with all its events',
      params: idParams,
      response: { 200: bookingStory },
    },
    handler: ({ admin, params }) => readStory(context.db, admin.orgId, params.id),
  });
};
