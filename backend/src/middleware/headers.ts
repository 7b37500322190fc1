import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';

// Helmet works its headers out anew for each request, so only pages use it.
export const DATA_HEADERS = {
  'cache-control': 'no-store',
  'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
  'x-content-type-options': 'nosniff',
};

export function secureData(app: FastifyInstance): void {
  app.addHook('onRequest', (request, reply, done) => {
    if (!request.routeOptions.config.isPage) void reply.headers(DATA_HEADERS);
    done();
  });
}

declare module 'fastify' {
  interface FastifyContextConfig {
    isPage?: boolean;
  }
}

const SELF = "'self'";
const INLINE = "'unsafe-inline'";

/** For a plugin that serves pages. They may load and ask nothing from another origin. */
export async function securePages(scope: FastifyInstance, { inlineScript = false } = {}) {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, isPage: true };
  });
  await scope.register(helmet, {
    contentSecurityPolicy: {
      // The defaults upgrade requests to HTTPS, which a plain-HTTP install does not have.
      useDefaults: false,
      directives: {
        defaultSrc: [SELF],
        scriptSrc: inlineScript ? [SELF, INLINE] : [SELF],
        styleSrc: [SELF, INLINE],
        imgSrc: [SELF, 'data:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: [SELF],
        frameAncestors: ["'none'"],
      },
    },
    xFrameOptions: { action: 'deny' },
    // Whether a host keeps to HTTPS is for its reverse proxy to say.
    strictTransportSecurity: false,
    // Over plain HTTP, browsers ignore these two and log an error.
    crossOriginOpenerPolicy: false,
    originAgentCluster: false,
  });
}
