import { SECOND } from '@samobranka/core/rules/time';
import { SingleBar } from 'cli-progress';
import { InvalidArgumentError } from 'commander';
import { count, type Tally } from './journal';

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

export function progressBar(units: string, total: number): SingleBar {
  const format = `{bar} {value} of {total} ${units}, {duration_formatted} {note}`;
  const bar = new SingleBar({ format, noTTYOutput: true, notTTYSchedule: 30 * SECOND });
  bar.start(total, 0, { note: '' });
  return bar;
}

export function printTallies(title: string, tallies: Tally[]): void {
  const total: Tally = {};
  for (const [name, times] of tallies.flatMap(Object.entries)) count(total, name, times);
  const lines = Object.keys(total)
    .sort()
    .map((name) => `${String(total[name]).padStart(9)}  ${name}`);
  console.log(['', title, ...lines].join('\n'));
}

/** One example of each kind, with how many there were. */
export function summarise(problems: string[]): string[] {
  const kinds = new Map<string, { example: string; times: number }>();
  for (const problem of problems) {
    const kind = problem.replace(UUID, '').replace(/\d+/g, '');
    const { example, times } = kinds.get(kind) ?? { example: problem, times: 0 };
    kinds.set(kind, { example, times: times + 1 });
  }
  return [...kinds.values()].map(({ example, times }) => `${times} × ${example}`);
}

export function wholeNumber(typed: string): number {
  if (!/^[1-9]\d*$/.test(typed)) throw new InvalidArgumentError('Give a whole number above zero.');
  return Number(typed);
}
