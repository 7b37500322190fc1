import { compactDecrypt } from 'jose/jwe/compact/decrypt';
import { CompactEncrypt } from 'jose/jwe/compact/encrypt';
import { createHash, createHmac, randomBytes } from 'node:crypto';
import { existsSync, linkSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

export const randomToken = (): string => randomBytes(32).toString('base64url');

/** For long random secrets only. Passwords need a slow hash. */
export const fingerprint = (secret: string): string =>
  createHash('sha256').update(secret).digest('base64url');

export const keyFileIn = (dataDir: string): string => path.join(dataDir, 'secret.key');

/** The key in the data folder, made on first start. */
export function loadKeyFile(dataDir: string): string {
  const file = keyFileIn(dataDir);
  if (!existsSync(file)) {
    // A link appears whole or not at all, and only one of two starting processes can make it.
    const draft = `${file}.${process.pid}`;
    writeFileSync(draft, randomToken(), { mode: 0o600, flush: true });
    try {
      linkSync(draft, file);
    } catch (error) {
      if (!existsSync(file)) throw error;
    } finally {
      rmSync(draft);
    }
  }
  return readFileSync(file, 'utf8').trim();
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
