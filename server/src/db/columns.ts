import { bigint, timestamp } from 'drizzle-orm/pg-core';
import type { PgBigInt53BuilderInitial, PgTimestampBuilderInitial } from 'drizzle-orm/pg-core';

export function instant(): PgTimestampBuilderInitial<''> {
  // Milliseconds, as in JavaScript, so that a time in a cursor equals the stored one.
  return timestamp({ withTimezone: true, precision: 3 });
}

export function kopecks(): PgBigInt53BuilderInitial<''> {
  return bigint({ mode: 'number' });
}
