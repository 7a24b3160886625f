import type { Context } from '@samobranka/server/context';
import { users } from '@samobranka/server/db/tables/accounts';
import type { PaymentStandIn } from '@samobranka/test/stand-ins/payment-service/index';
import { addCatalogue } from './add-catalogue';
import { playHistory } from './play-history';

/** Fills a database that has no people yet, and leaves any other alone. */
export async function seedOnce(context: Context, paymentService: PaymentStandIn): Promise<void> {
  if ((await context.db.$count(users)) > 0) return;
  console.log('Adding demo data…');
  await playHistory(context, paymentService, await addCatalogue(context));
}
