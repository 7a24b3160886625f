import { sql, type SQL } from 'drizzle-orm';

// Plain SQL over the stored rows, sharing no code with what wrote them.

const billSums = sql`(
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
  ) p on p.target_id = b.id
) bill`;

/** Each rule, with the query for the ids of the rows that break it. */
export const invariants: Record<string, SQL> = {
  'Settled plus reserved never exceeds a bill': sql`
    select id from ${billSums} where settled + reserved > total`,

  'A paid bill is settled exactly': sql`
    select id from ${billSums}
    where (state = 'paid' or paid_at is not null)
      and (settled + written_off <> total or written_off not between 0 and 99 or reserved > 0)`,

  "An unpaid bill's state follows its money": sql`
    select id from ${billSums}
    where paid_at is null and case state
      when 'open' then settled > 0
      when 'partially_paid' then settled = 0 or (reserved = 0 and total - settled < 100)
      when 'closed' then settled + reserved > 0
    end`,

  // Dividing to 300 places and rounding down can never push a true sum of 1 over it.
  'No line is covered more than once': sql`
    select distinct bill_id as id from claims
    where coalesce(user_id, payment_id, settlement_id) is not null
    group by bill_id, line_id
    having sum(div(
      split_part(share_fraction, '/', 1)::numeric * 1e300,
      split_part(share_fraction || '/1', '/', 2)::numeric
    )) > 1e300`,

  'Failed payments and undone cash cover nothing': sql`
    select distinct c.bill_id as id from claims c
    left join payments p on p.id = c.payment_id
    left join settlements s on s.id = c.settlement_id
    where p.state = 'failed' or s.undone_at is not null`,

  'Every paid order has exactly one payment that was captured': sql`
    select o.id from preorders o
    left join payments p on p.target_id = o.id and p.target_type = 'preorder' and p.captured_at is not null
    where o.state not in ('pending_payment', 'cancelled')
    group by o.id
    having count(p.id) <> 1 or bool_or((p.id, p.subtotal) is distinct from (o.payment_id, o.total))`,

  'No other order keeps any money': sql`
    select p.id from payments p left join preorders o on o.id = p.target_id
    where p.target_type = 'preorder' and p.state = 'captured' and case o.state
      when 'cancelled' then not exists (select from refunds where payment_id = p.id)
      else o.id is null or o.state in ('pending_payment', 'refunded')
    end`,

  'Every captured charge was confirmed by the service': sql`
    select id from payments
    where (captured_at is not null) <> (state in ('captured', 'refunded'))
      or (captured_at is not null and amount + tip > 0 and provider_status is distinct from 'succeeded')`,

  'Money that reached a failed payment has a refund': sql`
    select id from payments p
    where state = 'failed' and provider_status = 'succeeded'
      and not exists (select from refunds where payment_id = p.id)`,

  "A refund is of the whole charge, and agrees with its payment's state": sql`
    select p.id from payments p left join refunds r on r.payment_id = p.id
    where r.amount <> p.amount + p.tip or case
      when r.id is null then p.state = 'refunded'
      when r.cause = 'late_money' then p.state <> 'failed'
      when r.state = 'succeeded' then p.state <> 'refunded'
      else p.state <> 'captured'
    end`,

  'Every unresolved payment and refund is due to be checked': sql`
    select id from payments where state in ('created', 'authorised') and check_at is null
    union all
    select payment_id from refunds where state = 'pending' and check_at is null`,

  'Balances equal their ledgers': sql`
    select user_id as id from loyalty_balances
    full join (select user_id, venue_id, sum(delta) from loyalty_entries group by 1, 2) ledger
      using (user_id, venue_id)
    where coalesce(balance, 0) <> coalesce(ledger.sum, 0)`,

  'Failed and unresolved payments wrote no points': sql`
    select distinct p.id from loyalty_entries e join payments p on p.id = e.payment_id
    where p.captured_at is null`,

  'A payment wrote its points once, and a refund reversed them once': sql`
    select p.id from payments p
    left join refunds r on r.payment_id = p.id
    left join (
      select payment_id, sum(delta) filter (where reason = 'spend') as spent,
        sum(delta) filter (where reason = 'earn') as earned,
        sum(delta) filter (where reason = 'refund') as reversed
      from loyalty_entries group by 1
    ) e on e.payment_id = p.id
    where p.captured_at is not null and p.user_id is not null and (
      coalesce(spent, 0) <> -points_used or coalesce(earned, 0) <> points_earned
      or coalesce(reversed, 0) <> case when r.id is null then 0 else points_used - points_earned end
    )`,

  'Held and pending points equal the payments behind them': sql`
    select user_id as id from loyalty_balances b
    full join (
      select user_id, p.venue_id,
        sum(points_used) filter (where p.state in ('created', 'authorised')) as held,
        sum(points_earned) filter (where p.state = 'captured' and points_pending and r.id is null) as pending
      from payments p left join refunds r on r.payment_id = p.id
      where user_id is not null group by 1, 2
    ) due using (user_id, venue_id)
    where coalesce(b.held, 0) <> coalesce(due.held, 0)
      or coalesce(b.pending, 0) <> coalesce(due.pending, 0)`,
};
