import { compactDecrypt } from 'jose/jwe/compact/decrypt';
import { CompactEncrypt } from 'jose/jwe/compact/encrypt';
import { createHmac, hash, randomBytes } from 'node:crypto';
import {
  existsSync,
  linkSync,
  mkdirSync,
  readFileSync,
  renameSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { StartError } from './errors';
import { reasonOf } from './log';

export const SHORTEST_KEY = 16;

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** Not for passwords, which need a slow hash. */
export const fingerprint = (content: string | Buffer): string =>
  hash('sha256', content, 'base64url');

export const keyFileIn = (dataDir: string): string => path.join(dataDir, 'secret.key');

function usingKeyFile<T>(dataDir: string, work: (file: string) => T): T {
  const file = keyFileIn(dataDir);
  try {
    return work(file);
  } catch (error) {
    throw new StartError(
      `Cannot use ${file} (${reasonOf(error)}). Check DATA_DIR, or set SECRET_KEY.`,
    );
  }
}

export const readKeyFile = (dataDir: string): string | null =>
  usingKeyFile(dataDir, (file) => (existsSync(file) ? readFileSync(file, 'utf8').trim() : null));

/** A key that is safely on the disk, but not yet in use. */
export const draftKeyFile = (dataDir: string, key: string) =>
  usingKeyFile(dataDir, (file) => {
    const draft = `${file}.${randomToken()}`;
    mkdirSync(dataDir, { recursive: true, mode: 0o700 });
    writeFileSync(draft, key, { mode: 0o600, flush: true });
    return { draft, replaceKeyFile: () => renameSync(draft, file), discard: () => rmSync(draft) };
  });

/** The key in the data folder, made on first start. */
export function loadKeyFile(dataDir: string): string {
  const file = keyFileIn(dataDir);
  if (!existsSync(file)) {
    const { draft, discard } = draftKeyFile(dataDir, randomToken());
    try {
      // A link appears whole or not at all, and only one of two starting processes can make it.
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      discard();
    }
  }
  const key = readKeyFile(dataDir) ?? '';
  if (key.length >= SHORTEST_KEY) return key;
  throw new StartError(`${file} is damaged. Put the key back, or delete it to make a new one.`);
}

/** Everything that is derived from the installation's one key, each for its own purpose. */
export class Secrets {
  readonly #key: string;

  constructor(key: string) {
    this.#key = key;
  }

  #derive(purpose: string): Buffer {
    return createHmac('sha256', this.#key).update(purpose).digest();
  }

  /** Tells keys apart without giving one away. It fits PostgreSQL's integer. */
  get keyId(): number {
    return this.#derive('identity').readUInt32BE() >>> 1;
  }

  get signingKey(): string {
    return this.#derive('sign-in').toString('base64url');
  }

  /** The same after a restart and in every process, so a printed link keeps working. */
  get setupToken(): string {
    return this.#derive('set-up').toString('hex').slice(0, 32);
  }

  /** Derived, so that a lost pairing reply can be repeated although only a hash is stored. */
  deviceSecret(pollToken: string): string {
    return this.#derive(`device ${pollToken}`).toString('base64url');
  }

  seal(value: unknown): Promise<string> {
    return new CompactEncrypt(Buffer.from(JSON.stringify(value)))
      .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
      .encrypt(this.#derive('storage'));
  }

  async unseal(sealed: string): Promise<unknown> {
    const { plaintext } = await compactDecrypt(sealed, this.#derive('storage'));
    return JSON.parse(new TextDecoder().decode(plaintext));
  }
}
