import { expect, test } from 'vitest';
import { runEvening } from './evening';
import { summarise } from './report';

test('an evening of faults leaves every kopeck where it belongs', async () => {
  const { problems, outcomes } = await runEvening(1, 300);

  expect(summarise(problems)).toEqual([]);
  expect(outcomes.captured).toBeGreaterThan(60);
});
