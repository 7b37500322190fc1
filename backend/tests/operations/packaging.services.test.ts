import { MINUTE } from '@doorplate/core';
import { execFile } from 'node:child_process';
import { cpSync, existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { apiClient, setUpOrganisation } from '../support/api-client';
import { temporaryFolder } from '../support/for-this-test';
import { serverProcess } from '../support/processes';

// These install from the registry, and the one from git builds the web app, so they take minutes.

const ROOT = path.join(import.meta.dirname, '../../..');
// What npm and vitest have set for this checkout must not steer an install elsewhere.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) => !/^(NODE_ENV|DOORPLATE_|npm_config_local_prefix)/.test(name),
  ),
);
const run = async (cwd: string, program: string, ...args: string[]) =>
  (await promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity })).stdout;

async function tarball() {
  const folder = temporaryFolder();
  const printed = await run(ROOT, 'npm', 'pack', '--silent', '--pack-destination', folder);
  return path.join(folder, printed.trim().split('\n').at(-1));
}

/** A repository of the files as they are now, committed or not. */
async function gitUrl() {
  const folder = temporaryFolder();
  const files = await run(
    ROOT,
    'git',
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
  );
  for (const file of files
    .split('\0')
    .filter((name) => name && existsSync(path.join(ROOT, name)))) {
    cpSync(path.join(ROOT, file), path.join(folder, file));
  }
  const git = (...args) =>
    run(folder, 'git', '-c', 'user.name=Test', '-c', 'user.email=test@example.com', ...args);
  await git('init');
  await git('add', '.');
  await git('commit', '--no-gpg-sign', '--no-verify', '-m', 'Test');
  return `git+file://${folder}`;
}

test.each([
  ['a tarball', tarball],
  ['a git URL', gitUrl],
])(
  'installed from %s, it serves the app and pairs a door',
  { timeout: 40 * MINUTE },
  async (_, source) => {
    const cwd = temporaryFolder();
    writeFileSync(path.join(cwd, 'package.json'), '{}');
    await run(cwd, 'npm', 'install', '--no-audit', '--no-fund', '--prefer-offline', await source());
    const command = [path.join(cwd, 'node_modules/.bin/doorplate')];
    const server = await serverProcess({}, { command, cwd });

    const anybody = apiClient(server.transport).ok;
    const [, script] = /<script src="([^"]+)"/.exec(await anybody.get('/door'));
    expect((await anybody.get(script)).length).toBeGreaterThan(1000);
    expect(await anybody.get('/docs/')).toContain('Doorplate API');

    const { admin, addRoom, pairTablet } = await setUpOrganisation(server.transport);
    const tablet = await pairTablet((await addRoom()).id);
    expect((await tablet.poll()).room.name).toBe('Birch');
    const today = new Date().toISOString().slice(0, 10);
    expect((await admin.ok.get('/reports', { from: today, to: today })).rooms).toHaveLength(1);
    expect(existsSync(path.join(cwd, 'data/doorplate.sqlite'))).toBe(true);
    expect(await server.kill()).toMatchObject({ code: 0, stderr: '' });
  },
);
