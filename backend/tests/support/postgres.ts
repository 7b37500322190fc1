import { execFile, execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import { freePort } from './free-port';

// Debian keeps the server's programs off the PATH.
const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const program = (name: string) =>
  existsSync(DEBIAN_VERSIONS)
    ? path.join(DEBIAN_VERSIONS, readdirSync(DEBIAN_VERSIONS).sort().at(-1), 'bin', name)
    : name;

// PostgreSQL refuses to run as root.
const idOf = (option: string) => Number(execFileSync('id', [option, 'postgres']));
const owner = () => (process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : null);

/** A PostgreSQL server of its own, on loopback, in a temporary folder. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(path.join(tmpdir(), 'doorplate-postgres-'));
  const user = owner();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = (name: string, ...args: string[]) =>
    promisify(execFile)(program(name), ['-D', folder, ...args], { ...user, cwd: folder });
  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -N 300 -c fsync=${durable ? 'on' : 'off'}`;
  const control = (...args: string[]) => run('pg_ctl', '-w', '-l', 'log', '-o', settings, ...args);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await control('start');
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    /** With no clean shutdown. */
    crash: () => control('-m', 'immediate', 'stop'),
    start: () => control('start'),
    async stop() {
      await control('-m', 'immediate', 'stop');
      rmSync(folder, { recursive: true });
    },
  };
}

/** Gives the new database's URL. */
export async function createDatabase(serverUrl: string) {
  const name = `doorplate_${randomUUID().replaceAll('-', '')}`;
  const client = new pg.Client(`${serverUrl}/postgres`);
  await client.connect();
  await client.query(`create database ${name}`);
  await client.end();
  return `${serverUrl}/${name}`;
}
