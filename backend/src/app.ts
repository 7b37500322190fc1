import jwt from '@fastify/jwt';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import { explainErrors } from './middleware/errors';
import { guardRoutes } from './middleware/guards';
import { apiRoutes } from './routes';
import { webAppRoutes } from './routes/web-app';

export interface HttpOptions {
  /** The app's web build. */
  webDir: string;
}

const BODY_LIMIT = 64 * 1024;

/** Many clients label a request as JSON although it has no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parse(request, body || '{}', done),
  );
}

/** Its plugins load when it is made ready, so a caller can still add hooks. */
export function createHttpApp(context: Context, { webDir }: HttpOptions): FastifyInstance {
  const app = Fastify({ bodyLimit: BODY_LIMIT, routerOptions: { ignoreTrailingSlash: true } });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  acceptEmptyJson(app);
  explainErrors(app, context);
  // Waiting polls would keep the server from closing.
  app.addHook('preClose', async () => context.watchers.close());

  void app.register(jwt, { secret: context.secrets.signingKey });
  guardRoutes(app, context);
  for (const routes of apiRoutes) void app.register(routes, { context });
  void app.register(webAppRoutes, { webDir });
  return app;
}
