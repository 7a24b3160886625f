import { randomBytes, randomInt } from 'node:crypto';
import { systemClock as clock } from '@samobranka/server/context';
import { connect } from '@samobranka/server/db/connection';
import { Command } from 'commander';
import { startMessageCatchers } from '../../stand-ins/message-catchers';
import { startPaymentStandIn } from '../../stand-ins/payment-service';
import { createScratchDatabase } from '../../support/databases';
import { freePort } from '../../support/free-port';
import { Dice } from '../dice';
import { TOWN_SETTINGS } from '../populate';
import { printTallies, summarise, wholeNumber } from '../report';
import { Town } from '../town';
import { outcomesIn } from '../verdict';
import { Crowd } from './crowd';
import { ServerCopy } from './server-copy';
import { runTrial } from './trial';

const { kills, seed, replies } = new Command('simulate:crashes')
  .description('Kills one of two production servers under load, and cuts its database connections')
  .option('--kills <number>', 'how many times', wholeNumber, 50)
  .option('--seed <number>', "of people's choices", wholeNumber, randomInt(1, 1_000_000))
  .option('--replies', 'also count the replies of every route')
  .parse()
  .opts<{ kills: number; seed: number; replies?: true }>();

const database = await createScratchDatabase();
const db = connect(database.url);
const catchers = await startMessageCatchers();
const paymentService = await startPaymentStandIn({ clock });

const port = await freePort();
const environment = {
  DATABASE_URL: database.url,
  PUBLIC_URL: `http://127.0.0.1:${port}`,
  APP_SECRET: randomBytes(32).toString('hex'),
  ...catchers.settings,
  ...paymentService.settings,
  ...TOWN_SETTINGS,
};
const steady = new ServerCopy(port, environment);
const victim = new ServerCopy(await freePort(), environment);

const crowd = new Crowd();
const serverUrl = () => (randomInt(2) ? steady : victim).url;
const town = new Town({ db, clock, paymentService, serverUrl, later: crowd.later });

try {
  await Promise.all([steady.start(), victim.start()]);
  const trial = { town, crowd, dice: new Dice(seed), steady, victim };
  const { secondsToResolve, problems } = await runTrial(trial, kills);

  printTallies('Faults', [town.journal.faults]);
  printTallies('Payments', [await outcomesIn(town)]);
  if (replies) printTallies('Replies', [town.journal.replies]);
  console.log(`\n${town.journal.agreedTotals.size} attempts with the seed ${seed}.`);
  console.log(`The last payment resolved ${secondsToResolve.toFixed(1)} s after recovery.`);
  console.log(summarise(problems).join('\n') || 'Nothing was lost, and live updates cross.');
  if (problems.length > 0) process.exitCode = 1;
} finally {
  await Promise.all([crowd.leave(), steady.kill(), victim.kill()]);
  await Promise.all([db.$client.end(), catchers.stop(), paymentService.stop()]);
  await database.drop();
}
