import { SECOND } from '@samobranka/core/rules/time';
import type { Settings } from '../settings';

export interface SmsSender {
  /** Rejects unless the gateway took the message. */
  send(phone: string, text: string): Promise<void>;
}

const TIMEOUT = 8 * SECOND;

export function createHttpSmsSender(
  settings: Pick<Settings, 'SMS_URL' | 'SMS_SUCCESS_PATTERN'>,
): SmsSender {
  const success = new RegExp(settings.SMS_SUCCESS_PATTERN);
  return {
    async send(phone, text) {
      const url = settings.SMS_URL.replaceAll('{phone}', encodeURIComponent(phone)).replaceAll(
        '{text}',
        encodeURIComponent(text),
      );
      const response = await fetch(url, { signal: AbortSignal.timeout(TIMEOUT) });
      // Gateways report failures under 200, so the body decides.
      if (!success.test(await response.text()) || !response.ok) {
        throw new Error(`The SMS gateway did not take the message (HTTP ${response.status})`);
      }
    },
  };
}
