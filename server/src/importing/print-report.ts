import { sum } from '@samobranka/core/rules/money';
import type { ImportReport, RowRemark } from './report';

function describe({ number, sheet, field, value, reason, skipped }: RowRemark): string {
  const place = `Row ${number}${sheet ? ` of ${JSON.stringify(sheet)}` : ''}`;
  const cell = field && `${field}${value ? ` ${JSON.stringify(value)}` : ''}`;
  return [`${place}${skipped ? ' skipped' : ''}`, cell, reason.en].filter(Boolean).join(': ');
}

function tally(remarks: RowRemark[]): Map<string, number> {
  const kinds = new Map<string, number>();
  for (const { field, reason, skipped } of remarks) {
    const kind = [skipped && 'skipped', field, reason.en].filter(Boolean).join(': ');
    kinds.set(kind, (kinds.get(kind) ?? 0) + 1);
  }
  return kinds;
}

/** The totals come last, where they stay on the screen after a long list of remarks. */
export function printReport(report: ImportReport, dryRun: boolean): void {
  const { counts, columns } = report;
  const remarks = report.remarksByRow();
  for (const remark of remarks) console.log(describe(remark));
  if (remarks.length > 0) {
    console.log('\nRemarks:');
    for (const [kind, rows] of tally(remarks)) console.log(`${String(rows).padStart(8)}  ${kind}`);
  }

  const sources = [...columns].map(([field, headers]) => `${field}=${[...headers].join(',')}`);
  const outcomes = Object.entries(counts).map(([outcome, rows]) => `${rows} ${outcome}`);
  console.log(`Columns: ${sources.join('; ')}`);
  console.log(`Rows: ${sum(Object.values(counts))} read, ${outcomes.join(', ')}.`);
  if (dryRun) console.log('This was a dry run: nothing was saved.');
}
