import { SECOND } from '@samobranka/core/rules/time';
import type { Settings } from '../settings';

export interface SmsSender {
  /** Rejects unless the gateway took the message. */
  send(phone: string, text: string): Promise<void>;
}

const TIMEOUT = 8 * SECOND;

/** Some gateways want a login in the address. `fetch` refuses that, and quotes all of it. */
function get(address: string): Promise<Response> {
  const { origin, pathname, search, username, password } = new URL(address);
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  return fetch(origin + pathname + search, {
    headers: username ? { authorization: `Basic ${login}` } : {},
    signal: AbortSignal.timeout(TIMEOUT),
  });
}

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
      const response = await get(url);
      // Gateways report failures under 200, so the body decides.
      if (!success.test(await response.text()) || !response.ok) {
        throw new Error(`The SMS gateway did not take the message (HTTP ${response.status})`);
      }
    },
  };
}
