import { reportRoutes } from '@samobranka/core/contract/reports';
import { sum } from '@samobranka/core/rules/money';
import { addDays, venueDate } from '@samobranka/core/rules/time';
import { audit } from '@samobranka/server/modules/checkout/audit';
import { payments, refunds, type PaymentRow } from '@samobranka/server/db/tables/payments';
import { venues } from '@samobranka/server/db/tables/venues';
import { eq } from 'drizzle-orm';
import type { Tally } from './journal';
import type { Town } from './town';

export async function brokenInvariants({ around }: Town): Promise<string[]> {
  return (await audit(around.db))
    .filter(({ breaches }) => breaches > 0)
    .map(
      ({ rule, breaches, exampleIds }) => `Audit: ${rule} (${breaches}, first ${exampleIds[0]})`,
    );
}

const mayBecome: Partial<Record<PaymentRow['state'], PaymentRow['state'][]>> = {
  captured: ['captured', 'refunded'],
  refunded: ['refunded'],
  failed: ['failed'],
};

/** Holds each payment against the service's ledger, and against what its payer saw and was told. */
async function wrongPayments({ around, journal }: Town): Promise<string[]> {
  const { ledger } = around.paymentService;
  const rows = await around.db
    .select({
      payment: payments,
      refundState: refunds.state,
      isPartner: venues.loyaltyPartner,
      rate: venues.bonusRatePct,
    })
    .from(payments)
    .innerJoin(venues, eq(venues.id, payments.venueId))
    .leftJoin(refunds, eq(refunds.paymentId, payments.id));

  return rows.flatMap(({ payment, refundState, isPartner, rate }) => {
    const { id, state, amount, tip, pointsEarned } = payment;
    const atService = ledger.payments(id);
    const told = journal.toldStates.get(id) ?? 'created';
    const earnable = isPartner ? Math.floor((amount * Math.round(rate * 100)) / 1e6) : 0;
    const faults = {
      'was made twice at the service': atService.length > 1,
      'is unresolved': state === 'created' || state === 'authorised',
      'has an unfinished refund': refundState !== null && refundState !== 'succeeded',
      'still holds the card': atService.some(({ status }) => status === 'waiting_for_capture'),
      "differs from the service's ledger":
        ledger.charged(id) !== (state === 'captured' ? amount + tip : 0),
      'is not for the sum that the guest saw': amount + tip !== journal.agreedTotals.get(id),
      'is not what the guest was told': mayBecome[told]?.includes(state) === false,
      'earned the wrong points': pointsEarned !== 0 && pointsEarned !== earnable,
    };
    return Object.entries(faults).flatMap(([fault, isSo]) =>
      isSo ? [`Payment ${id} ${fault}`] : [],
    );
  });
}

async function lostRows({ around, journal }: Town): Promise<string[]> {
  const charged = around.paymentService.ledger.payments().map(({ shopId }) => shopId);
  const expected = { ...journal.stored, payments: [...journal.toldStates.keys(), ...charged] };
  const problems: string[] = [];
  for (const [table, ids] of Object.entries(expected)) {
    const { rows } = await around.db.$client.query<{ id: string }>(
      `select unnest($1::uuid[]) as id except select id from ${table}`,
      [ids],
    );
    problems.push(...rows.map(({ id }) => `${id} is missing from ${table}`));
  }
  return problems;
}

/** What the operator owes each venue must be what its guests' cards have lost. */
async function wrongPayouts(town: Town): Promise<string[]> {
  const { db, clock, paymentService } = town.around;
  const today = venueDate(clock.now(), 0);
  const query = { from: addDays(today, -30), to: addDays(today, 1) };
  const problems: string[] = [];
  for (const { id, manager } of town.places) {
    const made = await db
      .select({ id: payments.id })
      .from(payments)
      .where(eq(payments.venueId, id));
    const charged = sum(made.map((payment) => paymentService.ledger.charged(payment.id)));
    const payout = (await town.ask(manager, reportRoutes.takings, { query }))?.payout;
    if (payout !== charged)
      problems.push(`Venue ${id} is owed ${payout}, but cards paid ${charged}`);
  }
  return problems;
}

async function overbookings({ around }: Town): Promise<string[]> {
  const { rows } = await around.db.$client.query<{ id: string }>(`
    select b.id from bookings b
    join venues v on v.id = b.venue_id
    join bookings seated on seated.venue_id = v.id and seated.state = 'confirmed'
      and b.start_at <@ tstzrange(seated.start_at, seated.start_at + v.visit_minutes * interval '1 minute')
    where b.state = 'confirmed'
    group by b.id, v.seats having sum(seated.party_size) > v.seats`);
  return rows.map(({ id }) => `Booking ${id} starts with more guests than seats`);
}

export async function outcomesIn({ around }: Town): Promise<Tally> {
  const { rows } = await around.db.$client.query<{ name: string; total: number }>(`
    select concat_ws(', ', p.state, p.failure_reason, r.cause) as name, count(*)::int as total
    from payments p left join refunds r on r.payment_id = p.id group by 1`);
  return Object.fromEntries(rows.map(({ name, total }) => [name, total]));
}

/** Everything that is wrong once the faults have stopped and the server has had its time. */
export async function verdict(town: Town): Promise<string[]> {
  return [
    ...town.journal.problems,
    ...(await brokenInvariants(town)),
    ...(await wrongPayments(town)),
    ...(await wrongPayouts(town)),
    ...(await lostRows(town)),
    ...(await overbookings(town)),
  ];
}
