import { resolve } from 'node:path';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';
import { SingleBar } from 'cli-progress';
import { Command, InvalidArgumentError } from 'commander';
import { Refusal } from '../refusal';
import type { ColumnNames, TableLayout } from './columns';
import type { Progress } from './formats/source-row';
import { printReport } from './print-report';
import { readTable } from './read-table';
import { ImportReport, type TableRow } from './report';
import { fileOnDisk, MEGABYTE } from './table-file';

export interface ImportOptions<Field extends string> {
  column?: Partial<ColumnNames<Field>>;
  dryRun?: boolean;
}

// Shorter files are done before anyone could read a progress line.
const ROWS_BEFORE_PROGRESS = 2000;

/** An `import` command with the options that all imports share. Add its arguments and action. */
export function importCommand(layout: TableLayout<string>): Command {
  const fields = Object.keys(layout.usualNames);
  const addColumn = (option: string, earlier: object | undefined): object => {
    const [, field = '', names = ''] = /^(\w+)=(.+)$/.exec(option) ?? [];
    if (fields.includes(field)) return { ...earlier, [field]: names.split(',') };
    throw new InvalidArgumentError(`Write FIELD=NAME, where FIELD is one of ${fields.join(', ')}.`);
  };
  return new Command('import')
    .option(
      '--column <FIELD=NAME,NAME>',
      "a field's columns; the first filled one counts",
      addColumn,
    )
    .option('--dry-run', 'report what would change, and save nothing')
    .addHelpText('after', `\nFields: ${fields.join(', ')}`)
    .addHelpText(
      'after',
      `Files: CSV, XLSX, JSON or GeoJSON, up to ${layout.maxBytes / MEGABYTE} MB`,
    );
}

async function* withProgress<Row extends Progress>(
  stage: string,
  rows: AsyncIterable<Row>,
): AsyncGenerator<Row> {
  const bar = new SingleBar({
    format: `${stage} {bar} {percentage}% | {rows} rows | {duration_formatted}`,
    noTTYOutput: true,
  });
  let count = 0;
  try {
    for await (const row of rows) {
      if (++count === ROWS_BEFORE_PROGRESS) bar.start(1, row.progress, { rows: count });
      bar.update(row.progress, { rows: count });
      yield row;
    }
  } finally {
    bar.stop();
  }
}

/** A file that breaks off near its end must be refused before its first row is saved. */
async function checkWhole(rows: AsyncIterable<unknown>): Promise<void> {
  try {
    await finished(Readable.from(rows).resume());
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'missing_column')) throw error;
    throw new Error(`${error.message}. Name a field's column with --column FIELD=NAME`);
  }
}

/** Hands the rows of a sound file to `load`, shows progress meanwhile, and prints the report. */
export async function runImport<Field extends string>(
  path: string,
  layout: TableLayout<Field>,
  { column, dryRun = false }: ImportOptions<Field>,
  load: (rows: AsyncIterable<TableRow<Field>>, report: ImportReport) => Promise<unknown>,
): Promise<void> {
  // npm runs scripts from the project's root, and keeps the operator's own folder in INIT_CWD.
  const file = await fileOnDisk(resolve(process.env.INIT_CWD ?? '', path));
  const report = new ImportReport();
  await checkWhole(withProgress('Checking', readTable(file, layout, new ImportReport(), column)));
  await load(withProgress('Importing', readTable(file, layout, report, column)), report);
  printReport(report, dryRun);

  const { added, updated, unchanged } = report.counts;
  if (added + updated + unchanged === 0) throw new Error('No row could be imported.');
}
