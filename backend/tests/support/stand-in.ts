import path from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { createHttpApp } from '../../src/app';
import { closeContext, openContext } from '../../src/context';
import { EVERY_ROOM } from '../../src/db/cluster';
import { JOBS } from '../../src/jobs';
import { apiClient, SETUP_TOKEN, setUpOrganisation, type Transport } from './api-client';
import { settableClock } from './clock';

export type Failure = 'slow' | 'down' | 'lost_reply' | 401 | 409 | 500;

const FAILURE_REPLIES = {
  401: { code: 'device_unknown', message: 'This tablet is not paired with a room' },
  409: { code: 'overlap', message: 'Room was just booked elsewhere' },
  500: { code: 'server_error', message: 'The server could not do that. Try again' },
};
const LONGER_THAN_A_TABLET_WAITS = 30_000;
const FROM_THE_TEST = 'x-from-the-test';

export interface StandInOptions {
  now?: string | number;
  /** A browser needs a clock that runs. */
  running?: boolean;
  /** In-memory SQLite unless given. */
  database?;
  /** Where the Microsoft and Google adapters go. */
  cloud?;
  webDir?: string;
  trustProxy?: boolean | string[];
}

/**
 * The real server, with a settable clock and switchable failures. It is not yet set up, and its
 * jobs run only through `runJob`. Failures hit what comes over the network, not its own clients.
 */
export async function startBareStandIn(options: StandInOptions = {}) {
  const {
    now = '2027-03-04T09:00:00Z',
    database = { engine: 'sqlite', file: ':memory:' },
    webDir = path.join(import.meta.dirname, '../../../dist/web'),
  } = options;
  const errors: unknown[] = [];
  // Waiting polls run on real timers, so a jump of the clock ends them.
  const onSet = () => context.watchers.wake(EVERY_ROOM);
  const clock = settableClock(now, { running: options.running, onSet });
  let failure: { mode: Failure; paths: RegExp } | null = null;
  const routes = [];
  let context, app;

  const failureFor = (request) =>
    !request.headers[FROM_THE_TEST] && failure?.paths.test(request.url) ? failure.mode : null;

  async function start(port: number) {
    context = await openContext({
      database,
      clock,
      secretKey: 'a secret key for tests only',
      setupToken: SETUP_TOKEN,
      logError: (error) => errors.push(error),
      cloud: options.cloud,
    });
    app = createHttpApp(context, { webDir, trustProxy: options.trustProxy });
    routes.length = 0;
    app.addHook('onRoute', (route) => routes.push(route));
    app.addHook('onRequest', async (request, reply) => {
      const mode = failureFor(request);
      if (typeof mode === 'number') return reply.status(mode).send(FAILURE_REPLIES[mode]);
      if (mode === 'slow') await setTimeout(LONGER_THAN_A_TABLET_WAITS, null, { ref: false });
      if (mode === 'slow' || mode === 'down') reply.hijack().raw.destroy();
    });
    app.addHook('onSend', async (request) => {
      if (failureFor(request) === 'lost_reply') request.socket.destroy();
    });
    return app.listen({ host: '127.0.0.1', port });
  }

  async function stop() {
    app.server.closeAllConnections();
    await app.close();
    await closeContext(context);
  }

  const url = await start(0);
  const transport: Transport = async ({ headers, ...request }) => {
    const reply = await app.inject({ ...request, headers: { ...headers, [FROM_THE_TEST]: '1' } });
    return { status: reply.statusCode, headers: reply.headers, text: reply.body };
  };

  return {
    url,
    clock,
    transport,
    /** What the server has logged. */
    errors,
    /** The route table, as Fastify's options for each route. */
    routes,
    client: (token?: string) => apiClient(transport, token),
    /** The running server's own parts. They are new after a restart. */
    internals: () => ({ context, app }),
    /** Waits for imports and calendar writes that requests have set off. */
    settle: () => context.background.settle(),
    async runJob(name: keyof typeof JOBS) {
      await JOBS[name].run(context);
      await context.background.settle();
    },
    /** Null ends the failure. A status hits the tablet's routes only, unless `paths` says more. */
    failWith(mode: Failure | null, paths = typeof mode === 'number' ? /^\/kiosk\// : /^/) {
      failure = mode && { mode, paths };
      if (mode === 'down') app.server.closeAllConnections();
      if (typeof mode === 'number') onSet();
    },
    /** On the same port. It needs a `database` that outlives the server. */
    async restart() {
      await stop();
      await start(Number(new URL(url).port));
    },
    stop,
  };
}

/** The stand-in with an organisation, which has no rooms yet. */
export async function startStandIn({
  timezone = 'UTC',
  ...options
}: StandInOptions & { timezone?: string } = {}) {
  const server = await startBareStandIn(options);
  return {
    ...server,
    ...(await setUpOrganisation(server.transport, { timezone, now: server.clock.now })),
  };
}
