import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';

export interface PasswordCost {
  N: number;
  r: number;
  p: number;
}

/** One of OWASP's equivalent scrypt settings; this one needs only 16 MB for each sign-in. */
export const defaultPasswordCost: PasswordCost = { N: 2 ** 14, r: 8, p: 5 };

const KEY_BYTES = 32;

const deriveKey = (password: string, salt: string, cost: PasswordCost) =>
  new Promise<Buffer>((resolve, reject) =>
    scrypt(password, salt, KEY_BYTES, cost, (error, key) => (error ? reject(error) : resolve(key))),
  );

export async function hashPassword(password: string, cost = defaultPasswordCost) {
  const salt = randomBytes(16).toString('base64url');
  const key = await deriveKey(password, salt, cost);
  return ['scrypt', cost.N, cost.r, cost.p, salt, key.toString('base64url')].join('$');
}

export async function passwordMatches(password: string, passwordHash: string) {
  const [, N, r, p, salt = '', key = ''] = passwordHash.split('$');
  const derived = await deriveKey(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

export const newToken = () => randomBytes(32).toString('base64url');

export const digest = (text: string) => hash('sha256', text, 'base64url');
