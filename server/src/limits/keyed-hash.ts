import { createHmac } from 'node:crypto';
import type { Settings } from '../settings';

/** Phones and codes are few enough to try them all, so a plain hash would hide nothing. */
export function keyedHash(settings: Pick<Settings, 'APP_SECRET'>, ...parts: string[]): string {
  return createHmac('sha256', settings.APP_SECRET)
    .update(JSON.stringify(parts))
    .digest('base64url');
}
