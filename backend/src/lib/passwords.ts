import bcrypt from 'bcryptjs';
import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

// OWASP's 32 MB scrypt setting. It runs on the thread pool, so tablets do not wait for it.
const COST = { N: 2 ** 15, r: 8, p: 3, maxmem: 2 ** 26 };

const stretch = (password: string, salt: string) =>
  new Promise<Buffer>((resolve, reject) => {
    scrypt(password.normalize('NFKC'), salt, 32, COST, (error, key) =>
      error ? reject(error) : resolve(key),
    );
  });

export async function hashPassword(password: string): Promise<string> {
  const salt = randomBytes(16).toString('base64url');
  return `scrypt$${salt}$${(await stretch(password, salt)).toString('base64url')}`;
}

/** With no hash it takes just as long, so timing does not tell which accounts exist. */
export async function isPassword(password: string, hash: string | undefined): Promise<boolean> {
  const [, salt = '', key] = hash?.split('$') ?? [];
  const stretched = await stretch(password, salt);
  return key !== undefined && timingSafeEqual(stretched, Buffer.from(key, 'base64url'));
}

/** Tablets check the PIN offline, in JavaScript, where a higher cost takes seconds. */
export const hashPin = (pin: string): Promise<string> => bcrypt.hash(pin, 8);
