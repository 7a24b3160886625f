import { hash, randomBytes } from 'node:crypto';

export function randomToken(bits: 128 | 256): string {
  return randomBytes(bits / 8).toString('base64url');
}

/** Tokens are too long to guess, so a plain hash is enough to make a stolen table useless. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
