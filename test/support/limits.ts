import { rateLimits } from '@samobranka/server/db/tables/limits';
import { sql } from 'drizzle-orm';
import type { World } from './world';

/** Moves the clock, and with it the rate limits, whose library counts in real time. */
export async function waitOut(
  world: Pick<World, 'db' | 'clock'>,
  milliseconds: number,
): Promise<void> {
  world.clock.advance(milliseconds);
  await world.db.update(rateLimits).set({ expire: sql`${rateLimits.expire} - ${milliseconds}` });
}
