import type { DayTakings, Period, Takings } from '@samobranka/core/contract/reports';
import { sum } from '@samobranka/core/rules/money';
import { addDays, venueDate } from '@samobranka/core/rules/time';
import { sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import type { Database } from '../../db/connection';
import { users } from '../../db/tables/accounts';
import { findVenue } from '../venues/find-venue';
import { utcOffsetOf } from '../venues/utc-offset';
import { movements, type Movement, type ReportedVenue } from './movements';

interface Subtotal extends Movement {
  date: string;
  staffId: string | null;
  staffName: string | null;
}

async function subtotalsOf(
  db: Database,
  venue: ReportedVenue,
  period: Period,
): Promise<Subtotal[]> {
  // As JSON, because the driver would hand the sums over as strings.
  const { rows } = await db.execute<{ subtotal: Subtotal }>(sql`
    select to_json(grouped) as subtotal from (
      select "venueTime"::date as date, kind, "tipStaffId" as "staffId",
        (select ${users.displayName} from ${users} where ${users.id} = "tipStaffId") as "staffName",
        sum(amount) as amount, sum(tip) as tip,
        sum("pointsSpent") as "pointsSpent", sum("pointsGiven") as "pointsGiven"
      from ${movements(venue, period)}
      group by date, kind, "tipStaffId"
    ) grouped`);
  return rows.map((row) => row.subtotal);
}

function total(subtotals: Subtotal[], figure: Exclude<keyof Movement, 'kind'>): number {
  return sum(subtotals.map((subtotal) => subtotal[figure]));
}

function takingsOf(subtotals: Subtotal[]): DayTakings {
  return { takings: total(subtotals, 'amount'), tips: total(subtotals, 'tip') };
}

function byDay(subtotals: Subtotal[], { from, to }: Period): Takings['days'] {
  const days: Takings['days'] = [];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    days.push({ date, ...takingsOf(subtotals.filter((subtotal) => subtotal.date === date)) });
  }
  return days;
}

function tipsByStaff(subtotals: Subtotal[]): Takings['tipsByStaff'] {
  const names = new Map(subtotals.map(({ staffId, staffName }) => [staffId, staffName]));
  return [...names]
    .map(([id, name]) => {
      const own = subtotals.filter(({ staffId }) => staffId === id);
      return { id, name, tips: total(own, 'tip') };
    })
    .filter(({ tips }) => tips !== 0)
    .sort((one, other) => other.tips - one.tips);
}

export async function sumTakings(
  { db }: DataContext,
  venueId: string,
  period: Period,
): Promise<Takings> {
  const subtotals = await subtotalsOf(db, await findVenue(db, venueId), period);
  const from = (...kinds: Movement['kind'][]): DayTakings =>
    takingsOf(subtotals.filter(({ kind }) => kinds.includes(kind)));
  const inApp = from('payment', 'refund');
  const returned = from('refund');
  return {
    ...takingsOf(subtotals),
    card: inApp.takings,
    cash: from('cash').takings,
    terminal: from('terminal').takings,
    refunded: Math.abs(returned.takings + returned.tips),
    payout: inApp.takings + inApp.tips,
    pointsGiven: total(subtotals, 'pointsGiven'),
    pointsSpent: total(subtotals, 'pointsSpent'),
    days: byDay(subtotals, period),
    tipsByStaff: tipsByStaff(subtotals),
  };
}

export async function sumToday({ db, clock }: DataContext, venueId: string): Promise<DayTakings> {
  const venue = await findVenue(db, venueId);
  const today = venueDate(clock.now(), utcOffsetOf(venue.timeZone, clock.now()));
  return takingsOf(await subtotalsOf(db, venue, { from: today, to: today }));
}
