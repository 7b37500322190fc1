import type { FastifyInstance } from 'fastify';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createHttpApp } from './app';
import { closeContext, openContext, type Context } from './context';
import { explainDatabaseFault } from './db/connection';
import { lockSqlite } from './db/locks';
import { startJobs } from './jobs';
import { systemClock } from './lib/clock';
import { StartError } from './lib/errors';
import { codeOf, logError, reasonOf } from './lib/log';
import { loadKeyFile } from './lib/secrets';
import type { Settings } from './lib/settings';

// Both backend/src and dist/server are two folders deep.
const WEB_DIR = path.join(import.meta.dirname, '../../dist/web');
// After a restart, every tablet connects at once.
const WAITING_CONNECTIONS = 4096;
const TIME_TO_FINISH_MS = 1000;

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

function whyNotListening({ host, port }: Settings, error: unknown): string {
  switch (codeOf(error)) {
    case 'EADDRINUSE':
      return `Port ${port} is in use. Stop the program that has it, or set PORT to another.`;
    case 'EACCES':
      return `This user may not listen on port ${port}. Set PORT to 1024 or more.`;
    default:
      return `Cannot listen on ${host} (${reasonOf(error)}). Set HOST to one of this machine's addresses.`;
  }
}

/** Requests under way get a moment to finish. Connections that send nothing do not hold it up. */
async function closeHttp(app: FastifyInstance): Promise<void> {
  const closeIdle = setInterval(() => app.server.closeIdleConnections(), 20);
  const closeAll = setTimeout(() => app.server.closeAllConnections(), TIME_TO_FINISH_MS);
  await app.close().finally(() => {
    clearInterval(closeIdle);
    clearTimeout(closeAll);
  });
}

/** A second server on one SQLite file would not wake the first one's tablets. */
async function claimDatabase({ database }: Settings) {
  if (database.engine === 'postgres') return async () => {};
  const refusal = `Another Doorplate is using ${database.file}. Stop it, or set DATA_DIR to another folder.`;
  return lockSqlite(database.file, refusal);
}

export interface RunningServer {
  /** The first is for this machine. */
  addresses: string[];
  context: Context;
  stop(): Promise<void>;
}

/** Serves and runs the jobs. It prints nothing but errors, and leaves signals to its caller. */
export async function startServer(settings: Settings, clock = systemClock): Promise<RunningServer> {
  const { database, host, port, setupToken, trustProxy } = settings;
  const undoSteps: (() => Promise<void>)[] = [];
  const stop = async () => {
    for (const undo of undoSteps.splice(0).reverse()) await undo();
  };
  try {
    const explain = explainDatabaseFault(database);
    undoSteps.push(await claimDatabase(settings).catch(explain));
    const secretKey = settings.secretKey ?? loadKeyFile(settings.dataDir);
    const options = { database, secretKey, setupToken, clock, logError };
    const context = await openContext(options).catch(explain);
    undoSteps.push(() => closeContext(context));

    const app = createHttpApp(context, { webDir: WEB_DIR, trustProxy });
    await app.ready();
    await app.listen({ host, port, backlog: WAITING_CONNECTIONS }).catch((error: unknown) => {
      throw new StartError(whyNotListening(settings, error));
    });
    // Calls to the groupware are cut short at once, so that no request is left waiting on one.
    undoSteps.push(
      async () => void (await Promise.all([context.background.stop(), closeHttp(app)])),
    );
    undoSteps.push(startJobs(context));
    const addresses = addressesOf(host, (app.server.address() as AddressInfo).port);
    return { addresses, context, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}
