import { errorReply, instant } from '@doorplate/core';
import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyPluginAsync } from 'fastify';
import { createJsonSchemaTransform } from 'fastify-type-provider-zod';
import { VERSION } from '../lib/version';
import { openEveryRoute } from '../middleware/guards';
import { securePages } from '../middleware/headers';

const toJsonSchema = createJsonSchemaTransform({
  zodToJsonConfig: {
    // Left alone, a reply's instant would be described as the number that it is in our code.
    override({ zodSchema, jsonSchema }) {
      if (zodSchema === instant || zodSchema === instant.in || zodSchema === instant.out) {
        Object.assign(jsonSchema, { type: 'string', format: 'date-time' });
      }
      // The format says the same as its long pattern.
      if (jsonSchema.format) delete jsonSchema.pattern;
    },
  },
});

const bearer = (description: string) => ({ type: 'http', scheme: 'bearer', description }) as const;
const SECURITY = { open: [], tablet: [{ tablet: [] }], administrator: [{ administrator: [] }] };

export const openApiOptions: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: {
      title: 'Doorplate API',
      version: VERSION,
      description: 'JSON over HTTP. Instants are ISO 8601, and an error is `{code, message}`.',
    },
    components: {
      securitySchemes: {
        administrator: bearer('The token from POST /auth/login'),
        tablet: bearer('The deviceSecret from GET /devices/pair-status'),
      },
    },
  },
  transform: ({ schema, ...document }) =>
    toJsonSchema({
      ...document,
      schema: {
        security: SECURITY[document.route.config?.access ?? 'administrator'],
        ...schema,
        response: { ...(schema?.response as object), '4xx': errorReply },
      },
    }),
};

async function loadViewer(api: FastifyInstance): Promise<FastifyInstance> {
  const { default: scalar } = await import('@scalar/fastify-api-reference');
  const viewer = Fastify();
  await viewer.register(scalar, {
    routePrefix: '/docs',
    configuration: {
      content: api.swagger(),
      pageTitle: 'Doorplate API',
      // Each of these would otherwise call one of Scalar's own hosts.
      withDefaultFonts: false,
      telemetry: false,
      agent: { disabled: true },
      mcp: { disabled: true },
      showDeveloperTools: 'never',
      hideClientButton: true,
    },
  });
  return viewer;
}

/** The viewer takes a fifth of a second and 35 MB, so it is loaded when somebody first asks. */
export const apiReferenceRoutes: FastifyPluginAsync = async (app) => {
  openEveryRoute(app);
  await securePages(app, { inlineScript: true });
  let viewer: Promise<FastifyInstance> | undefined;

  for (const path of ['/docs', '/docs/*']) {
    app.get(path, { schema: { hide: true } }, async ({ url }, reply) => {
      const page = await (await (viewer ??= loadViewer(app))).inject(url);
      if (page.headers.location) return reply.redirect('/docs/');
      if (page.statusCode !== 200) return reply.callNotFound();
      void reply.header('cache-control', 'no-cache');
      return reply.type(String(page.headers['content-type'])).send(page.rawPayload);
    });
  }
};
