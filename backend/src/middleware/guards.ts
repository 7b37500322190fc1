import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { RequestError } from '../lib/errors';
import { fingerprint } from '../lib/secrets';
import { identifyTablet, type Tablet } from '../services/kiosk/tablets';
import { findSignIn, type SignedIn } from '../services/sign-ins';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** Who may call the route. Without it, only an administrator. */
    access?: 'open' | 'tablet';
  }
  interface FastifyRequest {
    admin: SignedIn;
    tablet: Tablet;
  }
}

export const OPEN = { access: 'open' } as const;
export const TABLET = { access: 'tablet' } as const;

export const bearerOf = (request: FastifyRequest): string =>
  /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';

async function identifyAdministrator(context: Context, request: FastifyRequest): Promise<SignedIn> {
  const token = await request.jwtVerify<{ signInId: string }>().catch(() => null);
  const signedIn = token && (await findSignIn(context, token.signInId));
  if (!signedIn) throw new RequestError(401, 'signed_out', 'Sign in to continue');
  return signedIn;
}

export function guardRoutes(app: FastifyInstance, context: Context): void {
  app.decorateRequest('admin');
  app.decorateRequest('tablet');
  app.addHook('onRequest', async (request) => {
    const { access } = request.routeOptions.config;
    if (access === 'open' || request.is404) return;
    if (access === 'tablet')
      request.tablet = await identifyTablet(context, fingerprint(bearerOf(request)));
    else request.admin = await identifyAdministrator(context, request);
  });
}

/** For a plugin whose routes are all public, and which takes no route options. */
export function openEveryRoute(scope: FastifyInstance): void {
  scope.addHook('onRoute', (route) => {
    route.config = { ...route.config, ...OPEN };
  });
}
