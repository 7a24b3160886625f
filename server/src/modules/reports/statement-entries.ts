import type { Period } from '@samobranka/core/contract/reports';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { streamRows } from '../../db/stream-rows';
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

/** In order of time, from one query and so from one snapshot. */
export async function* readStatementEntries(
  db: Database,
  venue: ReportedVenue,
  period: Period,
): AsyncGenerator<StatementEntry> {
  // As JSON, because the driver would return the bigint amounts as strings.
  const query = sql`
    select to_json(described) as entry from (
      select id, kind, amount, tip, "pointsSpent", "pointsGiven", reason,
        to_char("venueTime", 'DD.MM.YYYY HH24:MI') as time,
        (select ${bills.table} from ${bills}
          where "targetType" = 'bill' and ${bills.id} = "targetId") as table,
        (select ${preorders.number} from ${preorders}
          where "targetType" = 'preorder' and ${preorders.id} = "targetId") as "orderNumber",
        (select ${users.displayName} from ${users} where ${users.id} = "tipStaffId") as "tipStaffName",
        (select ${users.displayName} from ${users} where ${users.id} = "madeBy") as "madeByName"
      from ${movements(venue, period)}
      order by at, kind, id
    ) described`;
  for await (const { entry } of streamRows<{ entry: StatementEntry }>(db, query)) yield entry;
}
