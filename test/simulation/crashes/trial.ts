import { setTimeout as pause } from 'node:timers/promises';
import { MINUTE, SECOND } from '@samobranka/core/rules/time';
import { payments } from '@samobranka/server/db/tables/payments';
import { paymentFigures } from '@samobranka/server/modules/payments/payment-figures';
import { isNotNull } from 'drizzle-orm';
import { badService } from '../bad-service';
import type { Dice } from '../dice';
import { count } from '../journal';
import { retryFailedRefunds } from '../operator';
import { populate } from '../populate';
import { progressBar } from '../report';
import { anyStory } from '../stories';
import type { Town } from '../town';
import { verdict } from '../verdict';
import type { Crowd } from './crowd';
import { liveUpdateCrosses } from './live-crossing';
import type { ServerCopy } from './server-copy';
import { until } from './until';

const STORIES_AT_ONCE = 6;

interface Trial {
  town: Town;
  crowd: Crowd;
  dice: Dice;
  steady: ServerCopy;
  victim: ServerCopy;
}

async function crashRepeatedly({ town, dice, victim }: Trial, kills: number): Promise<void> {
  const { around, journal } = town;
  const progress = progressBar('kills', kills);
  for (let kill = 0; kill < kills; kill++) {
    await pause(dice.between(300, 1200));
    if (!(await victim.kill())) journal.problems.push('The server stopped by itself');
    count(journal.faults, 'process killed');
    await victim.start();
    await pause(dice.between(300, 1200));
    count(journal.faults, 'database connection cut', await victim.cutConnections(around.db));
    progress.increment();
  }
  progress.stop();
}

/** No app polls and no notification comes from here on. Guests on the card page pay there. */
async function recover({ town: { around, journal }, crowd }: Trial): Promise<number> {
  const recoveredAt = performance.now();
  const { ledger, behave } = around.paymentService;
  behave({ verdict: () => 'approve' });
  await crowd.leave();
  for (const payment of ledger.payments()) ledger.approve(payment);

  await until(async () => (await paymentFigures(around)).unresolvedPayments === 0, MINUTE);
  const taken = performance.now() - recoveredAt;
  if (taken > MINUTE) journal.problems.push('Payments were unresolved a minute after recovery');
  return taken / SECOND;
}

async function awaitReturns({ around }: Town): Promise<void> {
  await until(async () => {
    const followed = await around.db.$count(payments, isNotNull(payments.checkAt));
    await retryFailedRefunds(around);
    return followed === 0 && (await paymentFigures(around)).pendingRefunds === 0;
  }, 3 * MINUTE);
}

export async function runTrial(trial: Trial, kills: number) {
  const { town, crowd, dice, steady, victim } = trial;
  await populate(town);
  town.around.paymentService.behave(badService(town, dice.fork()));
  for (let story = 0; story < STORIES_AT_ONCE; story++) {
    const own = dice.fork();
    crowd.keepDoing(() => anyStory(town, own));
  }

  await crashRepeatedly(trial, kills);
  const secondsToResolve = await recover(trial);
  await awaitReturns(town);

  const crosses =
    (await liveUpdateCrosses(town.around, steady, victim)) &&
    (await liveUpdateCrosses(town.around, victim, steady));
  if (!crosses) town.journal.problems.push('Live updates do not cross between the processes');
  return { secondsToResolve, problems: await verdict(town) };
}
