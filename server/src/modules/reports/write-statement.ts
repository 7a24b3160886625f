import type { Language } from '@samobranka/core/contract/common';
import { BYTE_ORDER_MARK, type Period } from '@samobranka/core/contract/reports';
import { formatAmount, ROUBLE, type Kopecks } from '@samobranka/core/rules/money';
import Papa from 'papaparse';
import type { DataContext } from '../../context';
import { findVenue } from '../venues/find-venue';
import type { Movement } from './movements';
import { readStatementEntries, type StatementEntry } from './statement-entries';
import { statementWords, type StatementWords } from './statement-words';

const ROWS_PER_CHUNK = 500;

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

function formatCsvRows(rows: string[][]): string {
  return `${Papa.unparse(rows, { delimiter: ';' })}\r\n`;
}

async function* formatStatement(
  entries: AsyncIterable<StatementEntry>,
  words: StatementWords,
): AsyncGenerator<string> {
  yield BYTE_ORDER_MARK;
  const titles = figures.map(({ title }) => words[title]);
  const rows = [[words.time, words.kind, words.subject, ...titles, words.note, words.id]];

  const totals = figures.map((figure) => ({ ...figure, value: 0 }));
  for await (const entry of entries) {
    for (const total of totals) total.value += total.of(entry);
    const { subject, note } = describe(entry, words);
    const values = figures.map(({ of, write }) => write(of(entry)));
    rows.push([entry.time, words[entry.kind], subject, ...values, note, entry.id]);
    if (rows.length === ROWS_PER_CHUNK) yield formatCsvRows(rows.splice(0));
  }
  rows.push([words.total, '', '', ...totals.map(({ value, write }) => write(value)), '', '']);
  yield formatCsvRows(rows);
}

/**
 * CSV as Russian Excel expects it: semicolons between cells, and commas before kopecks. Iterating
 * over the chunks holds a database connection.
 */
export async function writeStatement(
  { db }: DataContext,
  venueId: string,
  period: Period,
  language: Language,
): Promise<AsyncIterable<string>> {
  const venue = await findVenue(db, venueId);
  return formatStatement(readStatementEntries(db, venue, period), statementWords[language]);
}
