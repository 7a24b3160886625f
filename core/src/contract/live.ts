import { z } from 'zod';
import type { Subject } from './route';

export const LIVE_PATH = '/live';

/** The socket's first message. The token stays out of the address, which proxies log. */
export const liveGreeting = z.object({ token: z.string().max(200) });

/** The close code for a token that is not, or is no longer, accepted. */
export const LIVE_TOKEN_REFUSED = 4401;

export type LiveMessage = { type: 'ready' } | { type: 'changed'; subject: Subject };
