import { sql, type SQL } from 'drizzle-orm';

// Plain SQL over the stored rows, sharing no code with what wrote them.

/** Invariants that are checked in one pass over the same rows. */
export interface InvariantGroup {
  /** A query with an `id` column, by which a breach is reported. */
  rows: SQL;
  /** Each invariant, with the condition under which a row breaks it. */
  breaches: Record<string, SQL>;
}

const billTotals: InvariantGroup = {
  rows: sql`
    select b.id, b.state, b.paid_at, b.written_off, coalesce(l.total, 0) as total,
      coalesce(p.taken, 0) + coalesce(s.taken, 0) as settled, coalesce(p.reserved, 0) as reserved
    from bills b
    left join (select bill_id, sum(price * qty) as total from bill_lines group by 1) l on l.bill_id = b.id
    left join (
      select bill_id, sum(amount) as taken from settlements where undone_at is null group by 1
    ) s on s.bill_id = b.id
    left join (
      select target_id,
        sum(subtotal) filter (where state in ('captured', 'refunded')) as taken,
        sum(subtotal) filter (where state in ('created', 'authorised')) as reserved
      from payments where target_type = 'bill' group by 1
    ) p on p.target_id = b.id`,
  breaches: {
    'Settled plus reserved never exceeds a bill': sql`settled + reserved > total`,

    'A paid bill is settled exactly': sql`
      (state = 'paid' or paid_at is not null)
      and (settled + written_off <> total or written_off not between 0 and 99 or reserved > 0)`,

    "An unpaid bill's state follows its money": sql`
      paid_at is null and case state
        when 'open' then settled > 0
        when 'partially_paid' then settled = 0 or (reserved = 0 and total - settled < 100)
        when 'closed' then settled + reserved > 0
      end`,
  },
};

const claimedLines: InvariantGroup = {
  // Dividing to 300 places and rounding down can never push a true sum of 1 over it.
  rows: sql`
    select bill_id as id, sum(case share_fraction when '1' then 1e300 else div(
      split_part(share_fraction, '/', 1)::numeric * 1e300,
      split_part(share_fraction || '/1', '/', 2)::numeric
    ) end) as claimed
    from claims
    where coalesce(user_id, payment_id, settlement_id) is not null
    group by bill_id, line_id`,
  breaches: { 'No line is covered more than once': sql`claimed > 1e300` },
};

const claimCovers: InvariantGroup = {
  rows: sql`
    select c.bill_id as id, coalesce(p.id, s.id) as void_money_id
    from claims c
    left join payments p on p.id = c.payment_id and p.state = 'failed'
    left join settlements s on s.id = c.settlement_id and s.undone_at is not null`,
  breaches: { 'Failed payments and undone cash cover nothing': sql`void_money_id is not null` },
};

const paidOrders: InvariantGroup = {
  rows: sql`
    select o.id, count(p.id) as payment_count,
      bool_or((p.id, p.subtotal) is distinct from (o.payment_id, o.total)) as has_other_payment
    from preorders o
    left join payments p on p.target_id = o.id and p.target_type = 'preorder' and p.captured_at is not null
    where o.state not in ('pending_payment', 'cancelled')
    group by o.id`,
  breaches: {
    'Every paid order has exactly one payment that was captured': sql`
      payment_count <> 1 or has_other_payment`,
  },
};

const paymentStates: InvariantGroup = {
  rows: sql`
    select p.*, o.state as order_state, r.state as refund_state, r.amount as refund_amount,
      r.cause as refund_cause, r.check_at as refund_check_at
    from payments p
    left join refunds r on r.payment_id = p.id
    left join preorders o on o.id = p.target_id`,
  breaches: {
    'No other order keeps any money': sql`
      target_type = 'preorder' and state = 'captured' and case order_state
        when 'cancelled' then refund_state is null
        else order_state is null or order_state in ('pending_payment', 'refunded')
      end`,

    'Every captured charge was confirmed by the service': sql`
      (captured_at is not null) <> (state in ('captured', 'refunded'))
      or (captured_at is not null and amount + tip > 0 and provider_status is distinct from 'succeeded')`,

    'Money that reached a failed payment has a refund': sql`
      state = 'failed' and provider_status = 'succeeded' and refund_state is null`,

    "A refund is of the whole charge, and agrees with its payment's state": sql`
      refund_amount <> amount + tip or case
        when refund_state is null then state = 'refunded'
        when refund_cause = 'late_money' then state <> 'failed'
        when refund_state = 'succeeded' then state <> 'refunded'
        else state <> 'captured'
      end`,

    'Every unresolved payment and refund is due to be checked': sql`
      (state in ('created', 'authorised') and check_at is null)
      or (refund_state = 'pending' and refund_check_at is null)`,
  },
};

const paymentPoints: InvariantGroup = {
  rows: sql`
    select p.*, r.id as refund_id, e.spent, e.earned, e.reversed, e.payment_id is not null as has_entries
    from payments p
    left join refunds r on r.payment_id = p.id
    left join (
      select payment_id, sum(delta) filter (where reason = 'spend') as spent,
        sum(delta) filter (where reason = 'earn') as earned,
        sum(delta) filter (where reason = 'refund') as reversed
      from loyalty_entries group by 1
    ) e on e.payment_id = p.id`,
  breaches: {
    'Failed and unresolved payments wrote no points': sql`captured_at is null and has_entries`,

    'A payment wrote its points once, and a refund reversed them once': sql`
      captured_at is not null and user_id is not null and (
        coalesce(spent, 0) <> -points_used or coalesce(earned, 0) <> points_earned
        or coalesce(reversed, 0) <> case when refund_id is null then 0 else points_used - points_earned end
      )`,
  },
};

// Each column is the stored figure minus the rows behind it.
const balanceDifferences: InvariantGroup = {
  rows: sql`
    select user_id as id, sum(balance) as balance, sum(held) as held, sum(pending) as pending
    from (
      select user_id, venue_id, balance, held, pending from loyalty_balances
      union all
      select user_id, venue_id, -delta, 0, 0 from loyalty_entries
      union all
      select user_id, venue_id, 0, -points_used, 0 from payments
      where user_id is not null and state in ('created', 'authorised')
      union all
      select user_id, venue_id, 0, 0, -points_earned from payments p
      where user_id is not null and state = 'captured' and points_pending
        and not exists (select from refunds where payment_id = p.id)
    ) terms
    group by user_id, venue_id`,
  breaches: {
    'Balances equal their ledgers': sql`balance <> 0`,
    'Held and pending points equal the payments behind them': sql`held <> 0 or pending <> 0`,
  },
};

export const invariantGroups: InvariantGroup[] = [
  billTotals,
  claimedLines,
  claimCovers,
  paidOrders,
  paymentStates,
  paymentPoints,
  balanceDifferences,
];
