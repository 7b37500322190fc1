import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { constants, createGunzip, createGzip } from 'node:zlib';
import { z } from 'zod';
import { StartError } from '../lib/errors';
import { codeOf, reasonOf } from '../lib/log';

// A backup is gzipped JSON lines: a head, then batches of rows. It is the same for both databases,
// and gzip's own checksum shows whether it is whole.

const backupHead = z.object({
  format: z.literal('doorplate-backup'),
  version: z.string(),
  migrations: z.array(z.string()),
  takenAt: z.number(),
  keyId: z.number(),
  /** Null when the key is the SECRET_KEY setting, which its owner keeps. */
  secretKey: z.string().nullable(),
});
export type BackupHead = z.output<typeof backupHead>;

const rowBatch = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  // The database checks the values.
  rows: z.array(z.custom<unknown[]>(Array.isArray)),
});
export type RowBatch = z.output<typeof rowBatch>;

/** The file appears whole or not at all. */
export async function writeBackup(
  file: string,
  head: BackupHead,
  batches: AsyncIterable<RowBatch>,
) {
  async function* lines() {
    yield `${JSON.stringify(head)}\n`;
    for await (const batch of batches) yield `${JSON.stringify(batch)}\n`;
  }
  const draft = `${file}.${process.pid}.partial`;
  try {
    const output = createWriteStream(draft, { flags: 'wx', mode: 0o600, flush: true });
    await pipeline(lines, createGzip({ level: constants.Z_BEST_SPEED }), output);
    await rename(draft, file);
  } catch (error) {
    await rm(draft, { force: true }).catch(() => {});
    throw new StartError(`Could not write the backup ${file}: ${reasonOf(error)}.`);
  }
}

function unreadable(file: string, error: unknown): StartError {
  const problem = /^E[A-Z]+$/.test(codeOf(error))
    ? `Could not read ${file}: ${reasonOf(error)}`
    : `${file} is not a Doorplate backup, or is damaged`;
  return new StartError(`${problem}. Nothing was changed.`);
}

async function* linesOf(file: string): AsyncGenerator<string> {
  const text = createGunzip();
  // A failure reaches the reader through `text`.
  pipeline(createReadStream(file), text).catch(() => {});
  try {
    yield* createInterface({ input: text });
  } finally {
    text.destroy();
  }
}

export async function readBackupHead(file: string): Promise<BackupHead> {
  try {
    for await (const line of linesOf(file)) return backupHead.parse(JSON.parse(line));
    throw new Error('It is empty');
  } catch (error) {
    throw unreadable(file, error);
  }
}

export async function* readBackupRows(file: string): AsyncGenerator<RowBatch> {
  try {
    let lineCount = 0;
    for await (const line of linesOf(file)) {
      if (lineCount++ > 0) yield rowBatch.parse(JSON.parse(line));
    }
  } catch (error) {
    throw unreadable(file, error);
  }
}
