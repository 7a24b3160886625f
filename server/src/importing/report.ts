import type { Localized } from '@samobranka/core/contract/common';

/** Where a row is: its line in a spreadsheet, or its place among the records of a JSON file. */
export interface RowPlace {
  number: number;
  /** Set when a workbook has several tables. */
  sheet?: string;
}

export interface TableRow<Field extends string> extends RowPlace {
  /** Trimmed text. An empty cell is absent. */
  cells: Partial<Record<Field, string>>;
}

export type RowOutcome = 'added' | 'updated' | 'unchanged' | 'repeated' | 'skipped';

export interface RowRemark extends RowPlace {
  reason: Localized;
  /** Whether the row was left out because of it. */
  skipped: boolean;
  field?: string;
  value?: string;
}

const MAX_QUOTED_LENGTH = 120;

/** What became of a file. Each row is counted once, and may have any number of remarks. */
export class ImportReport {
  readonly counts: Record<RowOutcome, number> = {
    added: 0,
    updated: 0,
    unchanged: 0,
    repeated: 0,
    skipped: 0,
  };
  private readonly remarks: RowRemark[] = [];
  /** The headers that each field was read from. */
  readonly columns = new Map<string, Set<string>>();

  count(outcome: Exclude<RowOutcome, 'skipped'>): void {
    this.counts[outcome]++;
  }

  /** Counts the row as left out, quoting the field's cell. Gives the null that its reader returns. */
  skip<Field extends string>(row: TableRow<Field>, reason: Localized, field?: Field): null {
    this.counts.skipped++;
    this.remarks.push(remarkOn(row, reason, true, field));
    return null;
  }

  /** Says something of a row that is still imported. */
  remark<Field extends string>(row: TableRow<Field>, reason: Localized, field?: Field): void {
    this.remarks.push(remarkOn(row, reason, false, field));
  }

  remarksByRow(): RowRemark[] {
    return this.remarks.sort(
      (a, b) => (a.sheet ?? '').localeCompare(b.sheet ?? '') || a.number - b.number,
    );
  }
}

function remarkOn<Field extends string>(
  { number, sheet, cells }: TableRow<Field>,
  reason: Localized,
  skipped: boolean,
  field?: Field,
): RowRemark {
  // A copy, since a slice of a string keeps alive the whole chunk of the file that it came from.
  const value = field && structuredClone(cells[field]?.slice(0, MAX_QUOTED_LENGTH));
  return { number, sheet, reason, skipped, field, value };
}
