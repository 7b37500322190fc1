import { mkdirSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createHttpApp } from './app';
import { closeContext, openContext, type Context } from './context';
import { startJobs } from './jobs';
import { systemClock } from './lib/clock';
import { StartError } from './lib/errors';
import { loadKeyFile } from './lib/secrets';
import type { Settings } from './lib/settings';
import { needsSetup } from './services/setup';

// Both backend/src and dist/server are two folders deep.
const WEB_DIR = path.join(import.meta.dirname, '../../dist/web');

// A database error's other fields can quote a row.
const logError = (error: unknown) =>
  console.error(new Date().toISOString(), error instanceof Error ? error.stack : error);

function addressesOf(host: string, port: number): string[] {
  if (host !== '0.0.0.0' && host !== '::')
    return [`http://${host.includes(':') ? `[${host}]` : host}:${port}`];
  const onNetwork = Object.values(networkInterfaces())
    .flatMap((each) => each ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal);
  return ['localhost', ...onNetwork.map(({ address }) => address)].map(
    (name) => `http://${name}:${port}`,
  );
}

export interface RunningServer {
  /** The first is for this machine. */
  addresses: string[];
  context: Context;
  stop(): Promise<void>;
}

/** Serves and runs the jobs. It prints nothing but errors, and leaves signals to its caller. */
export async function startServer(settings: Settings, clock = systemClock): Promise<RunningServer> {
  const { dataDir, databaseUrl, host, port } = settings;
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const context = await openContext({
    database: databaseUrl
      ? { engine: 'postgres', url: databaseUrl }
      : { engine: 'sqlite', file: path.join(dataDir, 'doorplate.sqlite') },
    secretKey: settings.secretKey ?? loadKeyFile(dataDir),
    setupToken: settings.setupToken,
    clock,
    logError,
  });
  const app = createHttpApp(context, { webDir: WEB_DIR, trustProxy: settings.trustProxy });
  await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
    await closeContext(context);
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartError(
      `Port ${port} is in use. Stop the program that has it, or set PORT to another.`,
    );
  });
  const stopJobs = startJobs(context);

  return {
    addresses: addressesOf(host, (app.server.address() as AddressInfo).port),
    context,
    async stop() {
      await stopJobs();
      await app.close();
      await closeContext(context);
    },
  };
}

export async function serve(settings: Settings): Promise<void> {
  const { addresses, context, stop } = await startServer(settings);
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void stop());
  console.log(`Doorplate is serving at ${addresses.join(' and ')}`);
  if (await needsSetup(context.db)) {
    console.log(
      `Set it up at ${addresses[0]}/admin/setup?token=${encodeURIComponent(context.setupToken)}`,
    );
  }
}
