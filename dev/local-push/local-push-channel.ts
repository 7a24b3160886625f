import { inboxRoutes, type InboxEntry } from '@samobranka/core/contract/inbox';
import { SECOND } from '@samobranka/core/rules/time';
import type { TokenStore } from '@samobranka/mobile/device/ports/device';
import type { PushChannel } from '@samobranka/mobile/device/ports/push';
import { i18n } from '@samobranka/mobile/i18n/index';
import { trackArrivals } from '@samobranka/mobile/services/arrivals';

const POLL_INTERVAL = 2 * SECOND;

/** Stands in for a push vendor by reading `GET /inbox` for as long as the app listens. */
export function createLocalPushChannel(apiUrl: string, tokenStore: TokenStore): PushChannel {
  let arrivalsIn = trackArrivals();

  async function readArrivals(): Promise<InboxEntry[]> {
    const sift = arrivalsIn;
    const response = await fetch(apiUrl + inboxRoutes.list.path, {
      headers: {
        authorization: `Bearer ${await tokenStore.read()}`,
        'accept-language': i18n.language,
      },
    });
    return sift(inboxRoutes.list.reply.parse(await response.json()).items);
  }

  return {
    async register() {
      arrivalsIn = trackArrivals();
      await readArrivals();
    },

    onMessage(listener) {
      let listening = true;
      const timer = setInterval(async () => {
        const entries = await readArrivals().catch(() => []);
        if (listening) entries.forEach((entry) => listener(entry));
      }, POLL_INTERVAL);
      return () => {
        listening = false;
        clearInterval(timer);
      };
    },
  };
}
