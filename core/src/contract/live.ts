import { z } from 'zod';
import type { Subject } from './route';

export const LIVE_PATH = '/live';

/** The socket's first message. The token stays out of the address, which proxies log. */
export const liveGreeting = z.object({ token: z.string().max(200) });

/** The close code for a token that is not, or is no longer, accepted. */
export const LIVE_TOKEN_REFUSED = 4401;

/** `alive` answers any message after the greeting, since an app can neither send nor see a ping. */
export type LiveMessage = { type: 'ready' | 'alive' } | { type: 'changed'; subject: Subject };
