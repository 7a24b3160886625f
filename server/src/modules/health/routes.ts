import { healthRoutes } from '@samobranka/core/contract/health';
import { sql } from 'drizzle-orm';
import { endpoint, type Endpoint } from '../../http/endpoint';

const healthy = { status: 'ok' } as const;

export const healthEndpoints: Endpoint[] = [
  endpoint(healthRoutes.alive, () => healthy),
  endpoint(healthRoutes.ready, async ({ db }) => {
    await db.execute(sql`select 1`);
    return healthy;
  }),
];
