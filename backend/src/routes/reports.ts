import {
  filterChoices,
  logFilter,
  rangeFilter,
  usageExportQuery,
  usageReport,
} from '@doorplate/core/usage';
import type { FastifyReply } from 'fastify';
import { Readable } from 'node:stream';
import { logCsv, usageCsv } from '../services/reports/csv';
import { logScope } from '../services/reports/log';
import { readReport } from '../services/reports/report';
import { readChoices } from '../services/reports/scope';
import type { Routes } from './route-plugin';

const tags = ['Reports'];

const sendCsv = (reply: FastifyReply, name: string, text: AsyncIterable<string>) =>
  reply
    .type('text/csv; charset=utf-8')
    .header('content-disposition', `attachment; filename="${name}.csv"`)
    .send(Readable.from(text, { objectMode: false }));

export const reportRoutes: Routes = async (app, { context }) => {
  app.get('/reports', {
    schema: {
      tags,
      summary: 'Read the usage report, by default for the last 30 days',
      querystring: rangeFilter,
      response: { 200: usageReport },
    },
    handler: ({ admin, query }) => readReport(context, admin.orgId, query),
  });

  app.get('/reports/choices', {
    schema: {
      tags,
      summary: "Read today's date and the rooms that a report can be narrowed to",
      response: { 200: filterChoices },
    },
    handler: ({ admin }) => readChoices(context, admin.orgId),
  });

  app.get('/reports.csv', {
    schema: { tags, summary: 'Export usage, by room or by day', querystring: usageExportQuery },
    async handler({ admin, query }, reply) {
      const report = await readReport(context, admin.orgId, query);
      return sendCsv(reply, `usage-by-${query.by}`, usageCsv(report, query.by));
    },
  });

  app.get('/room-events.csv', {
    schema: { tags, summary: 'Export the entry and exit log', querystring: logFilter },
    async handler({ admin, query }, reply) {
      const scope = await logScope(context, admin.orgId, query);
      return sendCsv(reply, 'entry-and-exit-log', logCsv(context.db, scope));
    },
  });
};
