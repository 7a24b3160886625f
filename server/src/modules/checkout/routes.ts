import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes } from '@samobranka/core/contract/payments';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { listReceipts } from '../payments/find-payments';
import { toPayment } from '../payments/payment-view';
import { quote } from '../payments/quote';
import { listSavedCards, removeCard } from '../payments/saved-cards';
import { startPayment } from '../payments/start-payment';
import { findVenuePayment, listVenuePayments } from '../payments/venue-payments';
import { heedNotification } from './notifications';
import { abandonPayment, readPayment } from './own-payment';
import { payables } from './payables';
import { refundByManager } from './refund-by-manager';

export const checkoutEndpoints: Endpoint[] = [
  endpoint(checkoutRoutes.quote, (context, { caller, body: { target } }) =>
    quote(context, payables[target.type], caller, target),
  ),
  endpoint(checkoutRoutes.pay, async (context, { caller, body, language }) => {
    const attempt = { payable: payables[body.target.type], payer: caller, request: body };
    return toPayment(await startPayment(context, attempt), language);
  }),
  endpoint(paymentRoutes.get, async (context, { caller, params, language }) =>
    toPayment(await readPayment(context, caller.id, params.id), language),
  ),
  endpoint(paymentRoutes.abandon, async (context, { caller, params, language }) =>
    toPayment(await abandonPayment(context, caller.id, params.id), language),
  ),
  endpoint(paymentRoutes.receipts, ({ db }, { caller, query, language }) =>
    listReceipts(db, caller.id, query, language),
  ),
  endpoint(paymentRoutes.notification, async (context, { body }) => {
    await heedNotification(context, body);
    return {};
  }),

  endpoint(paymentRoutes.savedCards, ({ db }, { caller, query }) =>
    listSavedCards(db, caller.id, query),
  ),
  endpoint(paymentRoutes.removeCard, ({ db }, { caller, params }) =>
    removeCard(db, caller.id, params.id),
  ),

  endpoint(paymentRoutes.ofVenue, ({ db }, { caller, query, language }) =>
    listVenuePayments(db, caller.venueId, query, language),
  ),
  endpoint(paymentRoutes.refund, async (context, { caller, params, body, language }) => {
    await refundByManager(context, caller, params.id, body.reason);
    return findVenuePayment(context.db, caller.venueId, params.id, language);
  }),
];
