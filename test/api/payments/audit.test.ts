import { paymentRoutes } from '@samobranka/core/contract/payments';
import { checkInvariants } from '@samobranka/server/modules/checkout/audit';
import { sql, TransactionRollbackError } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { runOps } from '../../support/ops';
import { pay, startPayment } from '../../support/payments';
import { atCounter, payingWorld } from '../../support/counter';

const world = await payingWorld();
const { guest, order, newBill } = await atCounter(world, { points: 800 });
const abandoned = await startPayment(guest, order);
await guest.call(paymentRoutes.abandon, { params: { id: abandoned.id } });
await pay(world, guest, order, { pointsUsed: 100 });
await startPayment(guest, await newBill(1000), { pointsUsed: 100 });

const damage: Record<string, string> = {
  'Settled plus reserved never exceeds a bill': 'update bill_lines set price = price - 1',
  'A paid bill is settled exactly': 'update bill_lines set price = price + 1',
  "An unpaid bill's state follows its money": "update bills set state = 'open', paid_at = null",
  'No line is covered more than once': `update claims set share_fraction = '${10n ** 40n + 1n}/${10n ** 40n}'`,
  'Failed payments and undone cash cover nothing': `update claims set payment_id = '${abandoned.id}'`,
  'Every paid order has exactly one payment that was captured': `update payments set captured_at = created_at`,
  'No other order keeps any money': "update preorders set state = 'cancelled'",
  'Every captured charge was confirmed by the service':
    "update payments set provider_status = 'pending'",
  'Money that reached a failed payment has a refund':
    "update payments set provider_status = 'succeeded'",
  "A refund is of the whole charge, and agrees with its payment's state":
    "update payments set state = 'refunded'",
  'Every unresolved payment and refund is due to be checked': 'update payments set check_at = null',
  'Balances equal their ledgers': 'update loyalty_balances set balance = balance + 1',
  'Failed and unresolved payments wrote no points': `update loyalty_entries set payment_id = '${abandoned.id}'`,
  'A payment wrote its points once, and a refund reversed them once':
    "delete from loyalty_entries where reason = 'spend'",
  'Held and pending points equal the payments behind them': 'update loyalty_balances set held = 0',
};

const rules = (await checkInvariants(world.db)).map(({ rule }) => rule);

test.each(rules)('the audit notices a breach of: %s', async (rule) => {
  const undone = world.db.transaction(async (tx) => {
    await tx.execute(sql.raw(damage[rule]));
    const findings = await checkInvariants(tx);
    expect(findings.find((finding) => finding.rule === rule).breaches).toBeGreaterThan(0);
    tx.rollback();
  });
  await expect(undone).rejects.toThrow(TransactionRollbackError);
});

test('ops audit passes a sound database, and exits 1 naming what is broken', async () => {
  expect(await runOps(world, 'audit')).toMatchObject({ exitCode: 0 });

  await world.db.execute(sql.raw(damage['Balances equal their ledgers']));
  const { exitCode, stdout } = await runOps(world, 'audit');

  expect(exitCode).toBe(1);
  expect(stdout).toMatch(new RegExp(`BROKEN  Balances equal their ledgers \\(1\\)\\s+${guest.id}`));
});
