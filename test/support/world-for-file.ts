import type { Environment } from '@samobranka/server/settings';
import { afterAll, beforeEach } from 'vitest';
import { FRIDAY_AFTERNOON } from './test-clock';
import { startWorld, type World } from './world';

/** One world for a test file. Each test makes its own venue and people, and starts on Friday. */
export async function worldForFile(settings?: Environment): Promise<World> {
  const world = await startWorld(settings);
  beforeEach(() => world.clock.set(FRIDAY_AFTERNOON));
  afterAll(() => world.stop());
  return world;
}
