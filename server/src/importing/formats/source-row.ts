/** A row as a format gives it, before its columns are matched to fields. */
export interface SourceRow {
  number: number;
  sheet?: string;
  headers: string[];
  values: string[];
}

export interface Progress {
  /** How much of the file has been read, from 0 to 1. */
  progress: number;
}

/** How many of the import's fields a row would name if it were the header. */
export type HeaderScore = (row: string[]) => number;

export const MAX_TITLE_ROWS = 30;

/** Looks past a title for the row that names the most fields. A score of 0 means there is none. */
export function findHeader(rows: string[][], scoreOf: HeaderScore): { at: number; score: number } {
  const scores = rows.slice(0, MAX_TITLE_ROWS + 1).map(scoreOf);
  const score = Math.max(0, ...scores);
  return { at: scores.indexOf(score), score };
}
