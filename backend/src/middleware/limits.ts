import { MINUTE, type SignInRequest } from '@doorplate/core';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { RequestError } from '../lib/errors';

// A whole building shares one address, so nothing that a working tablet does is limited.

type Counter = ReturnType<FastifyInstance['createRateLimit']>;

interface Limit {
  counters: Counter[];
  /** Which replies use the allowance up. */
  counts: (status: number) => boolean;
  /** Counters that get one back when the request succeeds. */
  refills?: Counter[];
}

const WINDOW = 5 * MINUTE;

const refusals = (status: number) => status >= 400 && status < 500 && status !== 429;
const successes = (status: number) => status < 400;

const address = ({ ip }: FastifyRequest) => normalizeIP(ip);
const addressAndEmail = (request: FastifyRequest) =>
  `${address(request)} ${(request.body as SignInRequest).email}`;
const account = ({ admin }: FastifyRequest) => admin.accountId;
const everyone = () => '';

function limitsByRoute(app: FastifyInstance): Record<string, Limit | undefined> {
  const upTo = (max: number, keyGenerator: (request: FastifyRequest) => string) =>
    app.createRateLimit({ max, keyGenerator, timeWindow: WINDOW });
  // Each code is a stored row that anybody can ask for. One that gets paired does not count.
  const unusedCodes = [upTo(1000, address), upTo(5000, everyone)];
  return {
    'POST /auth/login': {
      counters: [upTo(10, addressAndEmail), upTo(50, address)],
      counts: refusals,
    },
    'POST /auth/setup': { counters: [upTo(20, address)], counts: refusals },
    'POST /auth/password': { counters: [upTo(10, account)], counts: refusals },
    'POST /devices/pair-start': { counters: unusedCodes, counts: successes },
    'POST /rooms/:id/pair': {
      counters: [upTo(200, account)],
      counts: refusals,
      refills: unusedCodes,
    },
  };
}

function tooMany(reply: FastifyReply, seconds: number): RequestError {
  void reply.header('retry-after', seconds);
  const minutes = Math.ceil(seconds / 60);
  const wait = minutes > 1 ? `${minutes} minutes` : 'a minute';
  return new RequestError(429, 'too_many_requests', `Too many attempts. Try again in ${wait}`);
}

/** A request is counted before it runs and given back after, so a burst cannot outrun the count. */
function hooksFor({ counters, counts, refills = [] }: Limit) {
  const taken = new WeakMap<FastifyRequest, Counter[]>();
  return {
    async take(request: FastifyRequest, reply: FastifyReply) {
      for (const [index, counter] of counters.entries()) {
        const state = await counter(request);
        taken.set(request, counters.slice(0, index + 1));
        if (!state.isAllowed && state.isExceeded) throw tooMany(reply, state.ttlInSeconds);
      }
    },
    async giveBack(request: FastifyRequest, { statusCode }: FastifyReply) {
      const unused = counts(statusCode) ? [] : (taken.get(request) ?? []);
      for (const counter of [...unused, ...(successes(statusCode) ? refills : [])]) {
        await counter(request, { refund: true });
      }
    },
  };
}

/** Call it before the routes are added. */
export async function limitRates(app: FastifyInstance): Promise<void> {
  await app.register(rateLimit, { global: false });
  const limits = limitsByRoute(app);
  app.addHook('onRoute', (route) => {
    const limit = limits[`${route.method} ${route.url}`];
    if (!limit) return;
    const { take, giveBack } = hooksFor(limit);
    route.preHandler = [take, route.preHandler ?? []].flat();
    route.onSend = [giveBack, route.onSend ?? []].flat();
  });
}
