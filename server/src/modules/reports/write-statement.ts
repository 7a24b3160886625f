import { Readable } from 'node:stream';
import type { Language } from '@samobranka/core/contract/common';
import { BYTE_ORDER_MARK, type Period } from '@samobranka/core/contract/reports';
import { formatAmount, ROUBLE, sum, type Kopecks } from '@samobranka/core/rules/money';
import Papa from 'papaparse';
import type { DataContext } from '../../context';
import { findVenue } from '../venues/find-venue';
import type { Movement } from './movements';
import { statementEntries, type StatementEntry } from './statement-entries';
import { statementWords, type StatementWords } from './statement-words';

const inRoubles = (amount: Kopecks): string =>
  formatAmount(amount).replace('−', '-').replace(/\s/g, '');
const isInApp = ({ kind }: Movement): boolean => kind === 'payment' || kind === 'refund';

interface Figure {
  title: keyof StatementWords;
  of: (movement: Movement) => number;
  write: (value: number) => string;
}

const figures: Figure[] = [
  {
    title: 'price',
    of: ({ amount, pointsSpent }) => amount + pointsSpent * ROUBLE,
    write: inRoubles,
  },
  { title: 'pointsSpent', of: ({ pointsSpent }) => pointsSpent, write: String },
  {
    title: 'atVenue',
    of: (movement) => (isInApp(movement) ? 0 : movement.amount),
    write: inRoubles,
  },
  { title: 'inApp', of: (movement) => (isInApp(movement) ? movement.amount : 0), write: inRoubles },
  { title: 'tip', of: ({ tip }) => tip, write: inRoubles },
  {
    title: 'payout',
    of: (movement) => (isInApp(movement) ? movement.amount + movement.tip : 0),
    write: inRoubles,
  },
  { title: 'pointsGiven', of: ({ pointsGiven }) => pointsGiven, write: String },
];

/** What people typed always follows a word of ours, so Excel takes none of it for a formula or a date. */
function describe(entry: StatementEntry, words: StatementWords): { subject: string; note: string } {
  const notes = [
    entry.tip !== 0 && entry.tipStaffName && `${words.tipFor}: ${entry.tipStaffName}`,
    entry.madeByName && `${words.madeBy}: ${entry.madeByName}`,
    entry.reason && `${words.reason}: ${entry.reason}`,
  ];
  return {
    subject:
      entry.table === null
        ? `${words.order} ${entry.orderNumber ?? '—'}`
        : `${words.table} ${entry.table}`,
    note: notes.filter(Boolean).join('. '),
  };
}

function csvLine(cells: string[]): string {
  return `${Papa.unparse([cells], { delimiter: ';' })}\r\n`;
}

async function* csvOf(
  weeks: AsyncIterable<StatementEntry[]>,
  words: StatementWords,
): AsyncGenerator<string> {
  const titles = figures.map(({ title }) => words[title]);
  yield (
    BYTE_ORDER_MARK +
    csvLine([words.time, words.kind, words.subject, ...titles, words.note, words.id])
  );

  const totals = figures.map((figure) => ({ ...figure, value: 0 }));
  for await (const entries of weeks) {
    for (const total of totals) total.value += sum(entries.map(total.of));
    const lines = entries.map((entry) => {
      const { subject, note } = describe(entry, words);
      const values = figures.map(({ of, write }) => write(of(entry)));
      return csvLine([entry.time, words[entry.kind], subject, ...values, note, entry.id]);
    });
    yield lines.join('');
  }
  yield csvLine([words.total, '', '', ...totals.map(({ value, write }) => write(value)), '', '']);
}

/** CSV as Russian Excel expects it: semicolons between cells, and commas before kopecks. */
export async function writeStatement(
  { db }: DataContext,
  venueId: string,
  period: Period,
  language: Language,
): Promise<Readable> {
  const venue = await findVenue(db, venueId);
  return Readable.from(csvOf(statementEntries(db, venue, period), statementWords[language]));
}
