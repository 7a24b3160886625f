import { sql, type SQL } from 'drizzle-orm';

/** A placeholder for a prepared write. Drizzle's own cannot carry null into a time or JSON column. */
export function given(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}
