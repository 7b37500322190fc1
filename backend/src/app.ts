import { SECOND } from '@doorplate/core';
import jwt from '@fastify/jwt';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { Context } from './context';
import type { Settings } from './lib/settings';
import { explainErrors, refuseAddress } from './middleware/errors';
import { guardRoutes } from './middleware/guards';
import { secureData } from './middleware/headers';
import { limitRates } from './middleware/limits';
import { apiRoutes } from './routes';
import { apiReferenceRoutes, openApiOptions } from './routes/api-reference';
import { webAppRoutes } from './routes/web-app';

export interface HttpOptions {
  /** The app's web build. */
  webDir: string;
  trustProxy?: Settings['trustProxy'];
}

const BODY_LIMIT = 64 * 1024;
// For a request to arrive. Its reply may take longer, as a waiting poll's does.
const ARRIVAL_TIMEOUT = 30 * SECOND;
// Longer than a proxy's usual minute, so that it never reuses a connection as we close it.
const KEEP_ALIVE = 75 * SECOND;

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
export function createHttpApp(
  context: Context,
  { webDir, trustProxy }: HttpOptions,
): FastifyInstance {
  const app = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: ARRIVAL_TIMEOUT,
    http: { headersTimeout: ARRIVAL_TIMEOUT, connectionsCheckingInterval: 5 * SECOND },
    keepAliveTimeout: KEEP_ALIVE,
    // What comes before the nearest proxy's own entry is whatever the client chose to send.
    trustProxy: trustProxy === true ? (_address, hop) => hop === 0 : trustProxy,
    routerOptions: { ignoreTrailingSlash: true },
    frameworkErrors: refuseAddress,
    // Its reply is not in our form, and a request that has arrived can still be served.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  acceptEmptyJson(app);
  explainErrors(app, context);
  // Waiting polls would keep the server from closing.
  app.addHook('preClose', async () => context.watchers.close());

  void app.register(jwt, { secret: context.secrets.signingKey });
  void app.register(swagger, openApiOptions);
  secureData(app);
  guardRoutes(app, context);
  void app.register(async (api) => {
    await limitRates(api);
    for (const routes of apiRoutes) await api.register(routes, { context });
  });
  void app.register(apiReferenceRoutes);
  void app.register(webAppRoutes, { webDir });
  return app;
}
