import { randomInt } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { sum } from '@samobranka/core/rules/money';
import { Command } from 'commander';
import { execaNode } from 'execa';
import prepareTemplateDatabase from '../support/template-database';
import type { EveningReport } from './evening';
import { printTallies, progressBar, summarise, wholeNumber } from './report';

const ATTEMPTS_AN_EVENING = 2000;

const options = new Command('simulate')
  .description('Pays under faults, and holds the database against the payment service')
  .option('--attempts <number>', 'payment attempts in all', wholeNumber, 100_000)
  .option('--seed <number>', "the first evening's seed", wholeNumber, randomInt(1, 1_000_000))
  .option('--workers <number>', 'evenings at a time', wholeNumber, availableParallelism())
  .option('--replies', 'also count the replies of every route')
  .parse()
  .opts<{ attempts: number; seed: number; workers: number; replies?: true }>();

const attempts = Math.min(options.attempts, ATTEMPTS_AN_EVENING);
const evenings = Math.ceil(options.attempts / attempts);
const seeds = Array.from({ length: evenings }, (_, evening) => options.seed + evening);
const reports: EveningReport[] = [];

const failures = () => reports.filter(({ problems }) => problems.length > 0);

async function work(): Promise<void> {
  const worker = execaNode(new URL('worker.ts', import.meta.url), { stdio: 'inherit', ipc: true });
  for (let seed = seeds.shift(); seed !== undefined; seed = seeds.shift()) {
    await worker.sendMessage({ seed, attempts });
    const report = await worker.getOneMessage().catch((cause: unknown) => {
      throw new Error(`The evening with the seed ${seed} crashed`, { cause });
    });
    reports.push(report as EveningReport);
    progress.increment({
      note: failures()
        .map((failure) => `seed ${failure.seed} failed`)
        .join(', '),
    });
  }
  worker.disconnect();
  await worker;
}

console.log(`Evenings of ${attempts} attempts, with the seeds ${seeds[0]} to ${seeds.at(-1)}`);
const dropTemplate = await prepareTemplateDatabase();
const progress = progressBar('evenings', evenings);
try {
  await Promise.all(Array.from({ length: Math.min(options.workers, evenings) }, work));
} finally {
  progress.stop();
  await dropTemplate();
}

printTallies(
  'Faults',
  reports.map((report) => report.faults),
);
printTallies(
  'Payments',
  reports.map((report) => report.outcomes),
);
if (options.replies)
  printTallies(
    'Replies',
    reports.map((report) => report.replies),
  );

for (const { seed, problems } of failures()) {
  console.log(`\nFailed: npm run simulate -- --seed ${seed} --attempts ${attempts}`);
  console.log(summarise(problems).join('\n'));
  process.exitCode = 1;
}
const made = sum(reports.map((report) => report.attempts));
console.log(
  `\n${made} attempts in ${Math.round(process.uptime())} s. Evenings failed: ${failures().length}`,
);
