import { systemClock, type DataContext } from '../context';
import { connect } from '../db/connection';
import { readDatabaseUrl } from '../settings';

export async function withDatabase<Result>(
  work: (context: DataContext) => Promise<Result>,
): Promise<Result> {
  const db = connect(readDatabaseUrl(process.env));
  try {
    return await work({ db, clock: systemClock });
  } finally {
    await db.$client.end();
  }
}
