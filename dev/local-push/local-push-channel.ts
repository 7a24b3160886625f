import type { TokenStore } from '@samobranka/mobile/device/ports/device';
import type { PushChannel } from '@samobranka/mobile/device/ports/push';

export function createLocalPushChannel(_apiUrl: string, _tokenStore: TokenStore): PushChannel {
  return {};
}
