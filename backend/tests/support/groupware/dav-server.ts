import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { freePort } from '../free-port';
import { slugOf } from './driver';
import { icalMeetings } from './ical-meetings';
import { startLoopback } from './loopback';

interface DavProgram {
  command: string;
  args(folder: string, port: string): string[];
  /** The path of the account's calendar home. */
  home: string;
  username: string;
  password: string;
}

async function launch({ command, args }: DavProgram) {
  const folder = mkdtempSync(path.join(tmpdir(), `doorplate-${command}-`));
  const url = `http://127.0.0.1:${await freePort()}`;
  const child = spawn(command, args(folder, new URL(url).port), {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  let log = '';
  child.stderr.on('data', (chunk) => (log = (log + chunk).slice(-2000)));
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  while (!(await fetch(url, { method: 'OPTIONS' }).catch(() => null))) {
    if (child.exitCode !== null) throw new Error(`${command} did not start:\n${log}`);
    await sleep(50);
  }
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    rmSync(folder, { recursive: true, force: true });
  }
  return { url, stop };
}

const pick = (headers, names: string[]) =>
  Object.fromEntries(names.flatMap((name) => (headers[name] ? [[name, headers[name]]] : [])));

/**
 * A real CalDAV server in a temporary folder. Doorplate reaches it through a relay, so that
 * `requests` and `intercept` work as on the stand-ins. The helpers here go straight to it.
 */
export async function startDavServer(program: DavProgram) {
  const { home, username, password } = program;
  const server = await launch(program);
  const relay = await startLoopback(async ({ method, path, headers, body }) => {
    const sent = pick(headers, [
      'authorization',
      'content-type',
      'depth',
      'if-match',
      'if-none-match',
    ]);
    const init = { method, headers: sent, body: body || undefined, redirect: 'manual' as const };
    const reply = await fetch(server.url + path, init).catch(() => null);
    if (!reply) return 'drop';
    const received = pick(Object.fromEntries(reply.headers), ['content-type', 'etag', 'location']);
    return { status: reply.status, headers: received, body: await reply.text() };
  });

  async function call(method: string, url: string, headers = {}, body?: string) {
    const authorization = `Basic ${btoa(`${username}:${password}`)}`;
    const reply = await fetch(server.url + new URL(url).pathname, {
      method,
      headers: { authorization, ...headers },
      body,
    });
    const text = await reply.text();
    if (!reply.ok) throw new Error(`${method} ${url} gave ${reply.status}: ${text}`);
    return text;
  }

  const names = new Map<string, string>();
  const xml = { 'content-type': 'application/xml' };
  const objects = {
    nameOf: (resourceId: string) => names.get(resourceId),
    put: async (resourceId: string, name: string, file: string) =>
      void (await call('PUT', resourceId + name, { 'content-type': 'text/calendar' }, file)),
    get: (resourceId: string, name: string) => call('GET', resourceId + name),
    remove: async (resourceId: string, name = '') => void (await call('DELETE', resourceId + name)),
    async list(resourceId: string) {
      const query = '<propfind xmlns="DAV:"><prop><getetag/></prop></propfind>';
      const listing = await call('PROPFIND', resourceId, { ...xml, depth: '1' }, query);
      return listing.match(/[^/>]+\.ics(?=<)/g) ?? [];
    },
  };

  return {
    ...relay,
    ...objects,
    ...icalMeetings(objects),
    link: { provider: 'caldav' as const, url: relay.url + home, username, password },
    options: {},

    /** Makes a calendar and returns its URL. */
    async addRoom(name: string) {
      const resourceId = `${relay.url}${home}${slugOf(name)}/`;
      const set = `<set><prop><displayname>${name}</displayname></prop></set>`;
      const body = `<c:mkcalendar xmlns="DAV:" xmlns:c="urn:ietf:params:xml:ns:caldav">${set}</c:mkcalendar>`;
      await call('MKCALENDAR', resourceId, xml, body);
      names.set(resourceId, name);
      return resourceId;
    },

    async close() {
      await relay.close();
      await server.stop();
    },
  };
}
