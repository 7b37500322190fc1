import path from 'node:path';
import { z } from 'zod';
import { StartError } from './errors';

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
  HOST: z.string().default('0.0.0.0'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://. Leave it unset to use SQLite')
    .optional(),
  SECRET_KEY: z.string().min(16, 'must have 16 characters or more').optional(),
  SETUP_TOKEN: z.string().optional(),
  TRUST_PROXY: z.union([z.stringbool(), proxyList], proxyError).default(false),
});

export type Settings = ReturnType<typeof readSettings>;

export function readSettings(environment: NodeJS.ProcessEnv) {
  // Compose files and .env templates leave unused variables empty.
  const given = Object.entries(environment)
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
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: path.resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    secretKey: data.SECRET_KEY,
    setupToken: data.SETUP_TOKEN,
    trustProxy: data.TRUST_PROXY,
  };
}
