import { hash, randomBytes, randomInt } from 'node:crypto';

export function randomToken(bits: 128 | 256): string {
  return randomBytes(bits / 8).toString('base64url');
}

export function generateDigitCode(digitCount: number): string {
  return String(randomInt(10 ** digitCount)).padStart(digitCount, '0');
}

/** Tokens are too long to guess, so a plain hash is enough to make a stolen table useless. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}
