import serveStatic from '@fastify/static';
import type { FastifyPluginAsync } from 'fastify';
import { openEveryRoute } from '../middleware/guards';
import { securePages } from '../middleware/headers';

const PAGES = ['/', '/door', '/admin', '/admin/*'];
// These have a hash of their contents in their names.
const NEVER_CHANGES = /^\/(_expo\/static|assets)\//;

export const webAppRoutes: FastifyPluginAsync<{ webDir: string }> = async (app, { webDir }) => {
  openEveryRoute(app);
  await securePages(app);
  app.addHook('onSend', async ({ url }, reply) => {
    const lasts = reply.statusCode < 400 && NEVER_CHANGES.test(url);
    void reply.header('cache-control', lasts ? 'public, max-age=31536000, immutable' : 'no-cache');
  });
  await app.register(serveStatic, {
    root: webDir,
    preCompressed: true,
    index: false,
    suppressWarning: true,
  });
  for (const page of PAGES) {
    app.get(page, { schema: { hide: true } }, (_request, reply) => reply.sendFile('index.html'));
  }
};
