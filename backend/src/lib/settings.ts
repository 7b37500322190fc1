import { parse } from 'dotenv';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';
import type { DatabaseLocation } from '../db/connection';
import { StartError } from './errors';
import { SHORTEST_KEY } from './secrets';

const hostError = 'must be an address such as 0.0.0.0 or 127.0.0.1, with no port';
const portError = 'must be a whole number from 0 to 65535';

const proxyError = 'must be true, or the addresses of your proxies, such as 127.0.0.1,10.0.0.0/8';
const proxyAddress = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);
const proxyList = z
  .string()
  .transform((list) => list.split(/[\s,]+/).filter(Boolean))
  .refine(
    (list) => list.every((each) => proxyAddress.safeParse(each).success && !each.endsWith('/0')),
    proxyError,
  );

const variables = z.object({
  PORT: z.coerce
    .number(portError)
    .int(portError)
    .min(0, portError)
    .max(65535, portError)
    .default(8080),
  HOST: z.union([z.ipv6(), z.hostname()], hostError).default('0.0.0.0'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://. Leave it unset to use SQLite')
    .optional(),
  SECRET_KEY: z
    .string()
    .min(SHORTEST_KEY, `must have ${SHORTEST_KEY} characters or more`)
    .optional(),
  SETUP_TOKEN: z.string().optional(),
  TRUST_PROXY: z.union([z.stringbool(), proxyList], proxyError).default(false),
});

export type Settings = ReturnType<typeof readSettings>;

/** Of several sources, the last that gives a variable counts. */
export function readSettings(...sources: NodeJS.Dict<string>[]) {
  // Compose files and .env templates leave unused variables empty.
  const given = sources
    .flatMap((source) => Object.entries(source))
    .map(([name, value]) => [name, value?.trim()])
    .filter(([, value]) => value);
  const parsed = variables.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    const problems = parsed.error.issues.map(
      (issue) => `${issue.path.join('.')} ${issue.message}.`,
    );
    throw new StartError([...new Set(problems)].join(' '));
  }
  const { data } = parsed;
  const dataDir = path.resolve(data.DATA_DIR);
  const database: DatabaseLocation = data.DATABASE_URL
    ? { engine: 'postgres', url: data.DATABASE_URL }
    : { engine: 'sqlite', file: path.join(dataDir, 'doorplate.sqlite') };
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir,
    database,
    secretKey: data.SECRET_KEY,
    setupToken: data.SETUP_TOKEN,
    trustProxy: data.TRUST_PROXY,
  };
}

export function loadSettings(): Settings {
  // The decoder drops the byte order mark that Windows editors add.
  const file = existsSync('.env') ? new TextDecoder().decode(readFileSync('.env')) : '';
  // Node 20's own parser loses the setting after a line of spaces, or one with no "=".
  return readSettings(parse(file), process.env);
}
