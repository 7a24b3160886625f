import { payments, refunds } from '@samobranka/server/db/tables/payments';
import {
  dismissCharge,
  hasOrphanedCharge,
  linkCharge,
} from '@samobranka/server/modules/payments/orphaned-charges';
import { retryRefund } from '@samobranka/server/modules/payments/resume-refund';
import { and, eq, isNull } from 'drizzle-orm';
import type { Town } from './town';

type OperatorContext = Town['around'];

async function retryFailedRefunds(context: OperatorContext): Promise<void> {
  const failed = await context.db.select().from(refunds).where(eq(refunds.state, 'failed'));
  for (const { paymentId } of failed) await retryRefund(context, paymentId);
}

/** Only those of deleted payers: no simulated outage lasts long enough for a key to expire. */
async function resolveOrphanedCharges(context: OperatorContext): Promise<void> {
  const orphaned = await context.db
    .select()
    .from(payments)
    .where(and(hasOrphanedCharge, isNull(payments.userId)));
  for (const { id } of orphaned) {
    const [servicePayment] = context.paymentService.ledger.payments(id);
    if (servicePayment) await linkCharge(context, id, servicePayment.id);
    else await dismissCharge(context, id);
  }
}

/** Does all that the server leaves to `ops payments`. */
export async function runOperatorTasks(context: OperatorContext): Promise<void> {
  await resolveOrphanedCharges(context);
  await retryFailedRefunds(context);
}
