import type { DataContext } from '@samobranka/server/context';
import { refunds } from '@samobranka/server/db/tables/payments';
import { retryRefund } from '@samobranka/server/modules/payments/resume-refund';
import { eq } from 'drizzle-orm';

/** The one thing that the server leaves to a person: `ops payments retry`. */
export async function retryFailedRefunds(context: DataContext): Promise<void> {
  const failed = await context.db.select().from(refunds).where(eq(refunds.state, 'failed'));
  for (const { paymentId } of failed) await retryRefund(context, paymentId);
}
