import { DrizzleQueryError } from 'drizzle-orm';
import type { DatabaseError } from 'pg';

/** Drizzle wraps the driver's error, which is the one that holds the SQLSTATE as `code`. */
export function driverError(error: unknown): Partial<DatabaseError> {
  return (error instanceof DrizzleQueryError ? error.cause : error) ?? {};
}
