import type { Period } from '@samobranka/core/contract/reports';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import { bills } from '../../db/tables/bills';
import { preorders } from '../../db/tables/preorders';
import { movements, type Movement, type ReportedVenue } from './movements';

export interface StatementEntry extends Movement {
  id: string;
  /** `DD.MM.YYYY HH:MM` at the venue. */
  time: string;
  table: string | null;
  /** Null for a bill, and for an order that was cancelled while its card was being charged. */
  orderNumber: number | null;
  tipStaffName: string | null;
  madeByName: string | null;
  reason: string | null;
}

/** In order of time, a week at once, so that memory does not grow with the period. */
export async function* statementEntries(
  db: Database,
  venue: ReportedVenue,
  period: Period,
): AsyncGenerator<StatementEntry[]> {
  const weeks = await db.execute<Period>(sql`
    select min("venueTime")::date::text as from, max("venueTime")::date::text as to
    from ${movements(venue, period)}
    group by date_trunc('week', "venueTime")
    order by 1`);

  for (const week of weeks.rows) {
    const { rows } = await db.execute<{ entry: StatementEntry }>(sql`
      select to_json(described) as entry from (
        select movements.*, to_char("venueTime", 'DD.MM.YYYY HH24:MI') as time,
          (select ${bills.table} from ${bills} where ${bills.id} = "targetId") as table,
          (select ${preorders.number} from ${preorders} where ${preorders.id} = "targetId") as "orderNumber",
          (select ${users.displayName} from ${users} where ${users.id} = "tipStaffId") as "tipStaffName",
          (select ${users.displayName} from ${users} where ${users.id} = "madeBy") as "madeByName"
        from ${movements(venue, week)}
      ) described
      order by at, kind, id`);
    yield rows.map((row) => row.entry);
  }
}
