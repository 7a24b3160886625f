import { RESERVATION_TIME } from '@samobranka/core/rules/payments';
import { HOUR, MINUTE, SECOND } from '@samobranka/core/rules/time';
import { startWorld, type World } from '../support/world';
import { badService } from './bad-service';
import { Dice } from './dice';
import { count, type Tally } from './journal';
import { retryFailedRefunds } from './operator';
import { populate, TOWN_SETTINGS } from './populate';
import { anyStory } from './stories';
import { Town, type Task } from './town';
import { brokenInvariants, outcomesIn, verdict } from './verdict';

const STORIES_A_ROUND = 16;
const ROUNDS_BETWEEN_AUDITS = 4;
const OUTAGE_RATE = 0.04;

export interface EveningReport {
  seed: number;
  attempts: number;
  outcomes: Tally;
  replies: Tally;
  faults: Tally;
  problems: string[];
}

/** Moves the clock in rounds. All that is due in a round runs at once, beside the server's jobs. */
class Agenda {
  private tasks: { at: number; task: Task }[] = [];

  constructor(private readonly world: World) {}

  get isEmpty(): boolean {
    return this.tasks.length === 0;
  }

  later = (milliseconds: number, task: Task): void => {
    this.tasks.push({ at: this.world.clock.now().getTime() + milliseconds, task });
  };

  async pass(milliseconds: number): Promise<void> {
    this.world.clock.advance(milliseconds);
    const now = this.world.clock.now().getTime();
    const due = this.tasks.filter(({ at }) => at <= now);
    this.tasks = this.tasks.filter(({ at }) => at > now);
    await Promise.all([...due.map(({ task }) => task()), this.world.runJobs()]);
  }
}

async function rush(town: Town, agenda: Agenda, dice: Dice, attempts: number): Promise<void> {
  const { journal, around } = town;
  around.paymentService.behave(badService(town, dice.fork()));

  for (let round = 1; journal.agreedTotals.size < attempts; round++) {
    const isOutage = dice.chance(OUTAGE_RATE);
    if (isOutage) count(journal.faults, 'unreachable for a round');
    await around.paymentService.setMode(isOutage ? 'unreachable' : 'ask');

    for (let story = 0; story < STORIES_A_ROUND; story++)
      agenda.later(0, () => anyStory(town, dice));
    await agenda.pass(dice.between(SECOND, 3 * MINUTE));
    // A bill that is reserved twice over may look right again by the end.
    if (round % ROUNDS_BETWEEN_AUDITS === 0)
      journal.problems.push(...(await brokenInvariants(town)));
  }
}

/** The faults stop, people finish what they began, and the server is left to itself. */
async function calmDown({ around }: Town, agenda: Agenda): Promise<void> {
  around.paymentService.behave();
  await around.paymentService.setMode('ask');
  while (!agenda.isEmpty) await agenda.pass(5 * MINUTE);
  for (const pause of [RESERVATION_TIME, HOUR, HOUR]) await agenda.pass(pause);
  await retryFailedRefunds(around);
  await agenda.pass(MINUTE);
}

/** A failed job is retried and leaves no other trace. A refusal is no error. */
function errorsLogged({ logLines }: World): string[] {
  return logLines
    .filter((line) => line.startsWith('{"level":50') && !line.includes('"type":"Refusal"'))
    .map((line) => {
      const { msg, req, job, err } = JSON.parse(line);
      const { type, code, constraint } = err?.cause ?? err ?? {};
      return `Logged: ${[msg, req?.route, job, type, code, constraint].filter(Boolean).join(', ')}`;
    });
}

/** One town on a database of its own, from opening to the verdict. */
export async function runEvening(seed: number, attempts: number): Promise<EveningReport> {
  const world = await startWorld(TOWN_SETTINGS);
  try {
    const agenda = new Agenda(world);
    const town = new Town({ ...world, serverUrl: () => world.url, later: agenda.later });
    await populate(town);
    await rush(town, agenda, new Dice(seed), attempts);
    await calmDown(town, agenda);

    const { agreedTotals, replies, faults } = town.journal;
    const problems = [...errorsLogged(world), ...(await verdict(town))];
    const outcomes = await outcomesIn(town);
    return { seed, attempts: agreedTotals.size, outcomes, replies, faults, problems };
  } finally {
    await world.stop();
  }
}
