import { parseArgs } from 'node:util';
import { StartError } from './lib/errors';
import { reasonOf } from './lib/log';
import { loadSettings } from './lib/settings';
import { VERSION } from './lib/version';

const HELP = `Doorplate ${VERSION}

Usage:
  doorplate                             Serve the API and the web app
  doorplate reset-password <e-mail>     Give an administrator a new password
  doorplate backup <file>               Write a backup, also while serving
  doorplate restore <file> [--replace]  Load a backup; --replace allows it over existing data
  doorplate --help | --version

Settings, from the environment or a .env file in the current folder:
  PORT          8080
  HOST          0.0.0.0
  DATA_DIR      ./data, for the SQLite database and the secret key
  DATABASE_URL  postgres://user:password@host/database, in place of SQLite
  SECRET_KEY    In place of the key in DATA_DIR
  SETUP_TOKEN   In place of the token in the printed set-up link
  TRUST_PROXY   The addresses of your reverse proxies, or true for whatever connects`;

const misuse = (problem: string) => new StartError(`${problem}. See doorplate --help.`);

function readArguments() {
  const options = {
    help: { type: 'boolean', short: 'h' },
    version: { type: 'boolean', short: 'v' },
    replace: { type: 'boolean' },
  } as const;
  try {
    return parseArgs({ options, allowPositionals: true });
  } catch (error) {
    throw misuse(reasonOf(error).replace(/\. .*/, ''));
  }
}

async function run(): Promise<void> {
  const { values, positionals } = readArguments();
  const [command, ...operands] = positionals;
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(VERSION);
  if (values.replace && command !== 'restore') throw misuse('Only restore takes --replace');

  const operand = (what: string) => {
    if (!operands[0] || operands.length > 1) throw misuse(`${command} takes one ${what}`);
    return operands[0];
  };
  switch (command) {
    case undefined:
      return (await import('./commands/serve')).serve(loadSettings());
    case 'reset-password': {
      const { resetPassword } = await import('./commands/reset-password');
      return resetPassword(loadSettings(), operand('e-mail address'));
    }
    case 'backup':
      return (await import('./commands/backup')).backUp(loadSettings(), operand('file name'));
    case 'restore': {
      const { restore } = await import('./commands/restore');
      return restore(loadSettings(), operand('file name'), values);
    }
    default:
      throw misuse(`There is no command "${command}"`);
  }
}

try {
  await run();
} catch (error) {
  console.error(
    error instanceof StartError ? error.message : `Doorplate failed: ${reasonOf(error)}`,
  );
  process.exitCode = 1;
}
