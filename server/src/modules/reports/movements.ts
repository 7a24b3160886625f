import type { Period } from '@samobranka/core/contract/reports';
import type { Kopecks } from '@samobranka/core/rules/money';
import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import { settlements } from '../../db/tables/bills';
import { payments, refunds } from '../../db/tables/payments';
import type { VenueRow } from '../../db/tables/venues';

export type ReportedVenue = Pick<VenueRow, 'id' | 'timeZone'>;

export interface Movement {
  kind: 'payment' | 'refund' | 'cash' | 'terminal';
  /** Money for food and drink, without points. A refund has its payment's figures, negated. */
  amount: Kopecks;
  tip: Kopecks;
  pointsSpent: number;
  pointsGiven: number;
}

/**
 * The subquery that every report reads, so that they cannot disagree. A refund counts on the day
 * it was made, so a statement that has been paid out never changes.
 */
export function movements(venue: ReportedVenue, { from, to }: Period): SQL {
  const within = (venueId: AnyColumn, at: AnyColumn): SQL => sql`
    ${venueId} = ${venue.id}
    and ${at} >= ${from}::timestamp at time zone ${venue.timeZone}
    and ${at} < (${to}::date + 1)::timestamp at time zone ${venue.timeZone}`;

  return sql`(
    select *, at at time zone ${venue.timeZone} as "venueTime" from (
      select 'payment' as kind, id, captured_at as at,
        target_type as "targetType", target_id as "targetId",
        amount, tip, points_used as "pointsSpent", points_earned as "pointsGiven",
        tip_staff_id as "tipStaffId", null::uuid as "madeBy", null as reason
      from ${payments}
      where ${within(payments.venueId, payments.capturedAt)}
      union all
      select 'refund', ${payments.id}, ${refunds.createdAt}, target_type, target_id,
        -${payments.amount}, -tip, -points_used, -points_earned, tip_staff_id, made_by, reason
      from ${refunds} join ${payments} on ${payments.id} = ${refunds.paymentId}
      where ${within(refunds.venueId, refunds.createdAt)} and captured_at is not null
      union all
      select method, id, created_at, 'bill', bill_id, amount, 0, 0, 0, null, made_by, null
      from ${settlements}
      where ${within(settlements.venueId, settlements.createdAt)} and undone_at is null
    ) each_kind
  ) movements`;
}
