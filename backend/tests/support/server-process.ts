import { build } from 'esbuild';
import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { serverBundle } from '../../../scripts/server-bundle.js';
import { overHttp, SETUP_TOKEN } from './api-client';

// As deep as dist/server, so that it finds the web build if there is one.
const BUNDLE_DIR = path.join(import.meta.dirname, '../../../node_modules/.doorplate-server');

async function bundle() {
  const { outputFiles } = await build({ ...serverBundle(BUNDLE_DIR), write: false });
  const manifest = { path: path.join(BUNDLE_DIR, 'package.json'), contents: '{"type":"module"}' };
  mkdirSync(BUNDLE_DIR, { recursive: true });
  for (const file of [manifest, ...outputFiles]) {
    // Other test files may be starting a server from this folder.
    const draft = `${file.path}.${randomUUID()}`;
    writeFileSync(draft, file.contents);
    renameSync(draft, file.path);
  }
  return [process.execPath, path.join(BUNDLE_DIR, 'cli.js')];
}

let bundled: Promise<string[]> | undefined;

/** The command line that runs `doorplate` from today's sources. */
export const doorplateCommand = () => (bundled ??= bundle());

/** By their documented names, such as DATA_DIR and DATABASE_URL. Undefined leaves one unset. */
export type Variables = Record<string, string | undefined>;

export interface LaunchOptions {
  /** In place of `doorplateCommand()`. */
  command?: string[];
  args?: string[];
  cwd?: string;
  input?: string;
}

/** Runs `doorplate` on loopback, with none of this shell's settings and no stray `.env`. */
async function launch(variables: Variables, options: LaunchOptions = {}) {
  const { command = await doorplateCommand(), args = [], cwd = BUNDLE_DIR, input } = options;
  const { PATH, HOME } = process.env;
  const child = spawn(command[0], [...command.slice(1), ...args], {
    cwd,
    env: { PATH, HOME, HOST: '127.0.0.1', PORT: '0', SETUP_TOKEN, ...variables },
  });
  child.stdin.on('error', () => {}).end(input);
  const printed = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr']) {
    child[name].setEncoding('utf8').on('data', (text) => (printed[name] += text));
  }
  const exited = new Promise<{ code; signal; stdout: string; stderr: string }>((resolve, reject) =>
    child.on('error', reject).on('close', (code, signal) => resolve({ code, signal, ...printed })),
  );
  return { child, printed, exited };
}

/** Runs a command to its end. Gives `{ code, stdout, stderr }`. */
export const runDoorplate = async (variables: Variables, options?: LaunchOptions) =>
  (await launch(variables, options)).exited;

async function launchServer(variables: Variables, options: LaunchOptions) {
  const running = await launch(variables, options);
  const url = await new Promise<string>((resolve, reject) => {
    running.child.stdout.on('data', () => {
      const address = /serving at (\S+)\s/.exec(running.printed.stdout)?.[1];
      if (address) resolve(address);
    });
    running.exited.then(({ stderr }) => reject(new Error(`The server ended: ${stderr}`)), reject);
  });
  return { ...running, url };
}

/** The real server as a child process, once it serves. Give it a DATA_DIR. */
export async function startServerProcess(variables: Variables, options: LaunchOptions = {}) {
  let running = await launchServer(variables, options);
  const { url } = running;
  const runs = [running.printed];

  /** Waits for the end, and gives `{ code, signal }`. Harmless if it has ended. */
  function kill(signal: NodeJS.Signals = 'SIGTERM') {
    running.child.kill(signal);
    return running.exited;
  }

  return {
    url,
    transport: overHttp(url),
    get pid() {
      return running.child.pid;
    },
    /** What all its runs have printed. */
    output: () => runs.map(({ stdout, stderr }) => stdout + stderr).join(''),
    /** The part of that which went to standard error. */
    errors: () => runs.map(({ stderr }) => stderr).join(''),
    kill,
    /** On the same port and data. It is stopped first if it still runs. */
    async restart(signal?: NodeJS.Signals, changed: Variables = {}) {
      await kill(signal);
      running = await launchServer({ ...variables, ...changed, PORT: new URL(url).port }, options);
      runs.push(running.printed);
    },
  };
}
