import type { PaymentRequest, Target } from '@samobranka/core/contract/checkout';
import { MAXIMUM_CHARGE, type Kopecks } from '@samobranka/core/rules/money';
import { RESERVATION_TIME } from '@samobranka/core/rules/payments';
import { cardCharge, isTooSmallToCharge, pointsEarned } from '@samobranka/core/rules/points';
import { after } from '@samobranka/core/rules/time';
import type { Transaction } from '../../db/connection';
import { SERVICE_TIME } from '../../gateways/payment-service';
import type { Caller } from '../../http/caller';
import { keyedHash } from '../../limits/keyed-hash';
import type { Settings } from '../../settings';
import { holdPoints } from '../loyalty/points';
import { findEarlierPayments, requireNoneUnderWay, requireWithinLimit } from './earlier-payments';
import type { Payable, Price } from './payable';
import type { PaymentRecord } from './payment-view';
import { prepareCharge } from './prepare-charge';
import {
  chargeTooLarge,
  chargeTooSmall,
  paymentIdTaken,
  tooManyPoints,
  totalChanged,
} from './refusals';
import { insertPayment } from './store-payment';
import { findTerms, type Terms } from './terms';

export interface Attempt {
  payable: Payable<Target>;
  payer: Caller;
  request: PaymentRequest;
}

/** The card charge, once it is certain to be allowed and to be the one that the guest saw. */
function agreedCharge(request: PaymentRequest, { subtotal }: Price, { maxPoints }: Terms): Kopecks {
  const total = cardCharge({ ...request, subtotal });
  if (request.pointsUsed > maxPoints) throw tooManyPoints(maxPoints);
  if (total !== request.expectedTotal) throw totalChanged({ subtotal, total });
  if (isTooSmallToCharge(total)) throw chargeTooSmall();
  if (total > MAXIMUM_CHARGE) throw chargeTooLarge();
  return total;
}

/**
 * Prices the target, stores the payment, and reserves its share and points. Resolves to nothing
 * when this very request has been stored before. The caller holds the target's lock.
 */
export async function reservePayment(
  tx: Transaction,
  settings: Settings,
  { payable, payer, request }: Attempt,
  now: Date,
): Promise<PaymentRecord | undefined> {
  const { id, target, pointsUsed, tip, method } = request;

  // Keyed, because the request may hold a name or a contact.
  const requestHash = keyedHash(settings, payer.id, JSON.stringify(request));
  const earlier = await findEarlierPayments(tx, { id, targetId: target.id, userId: payer.id }, now);
  const withSameId = earlier.find((payment) => payment.id === id);
  if (withSameId?.requestHash === requestHash) return undefined;
  if (withSameId) throw paymentIdTaken();
  requireNoneUnderWay(earlier, target.id);
  requireWithinLimit(earlier, now);

  const price = await payable.price(tx, target, payer, now);
  const terms = await findTerms(tx, payer, price);
  const total = agreedCharge(request, price, terms);
  const sale = { payer, request, price, venue: terms.venue, amount: total - tip };

  const payment = await insertPayment(tx, {
    id,
    userId: payer.id,
    venueId: price.venueId,
    targetType: target.type,
    targetId: target.id,
    requestHash,
    table: price.table,
    lines: price.lines,
    subtotal: price.subtotal,
    amount: sale.amount,
    tip,
    tipStaffId: price.tipStaffId,
    pointsUsed,
    pointsEarned: pointsEarned(sale.amount, terms.bonusRatePct),
    pointsPending: payable.earnsPendingPoints,
    method: method.type,
    savesCard: method.type === 'card' && method.save === true,
    charge: total > 0 ? await prepareCharge(tx, settings, sale) : null,
    // The sweep keeps away while this request has its turn with the service.
    checkAt: total > 0 ? after(now, SERVICE_TIME) : null,
    createdAt: now,
    expiresAt: after(now, price.reservedForMs ?? RESERVATION_TIME),
  });
  // Requests for other targets hold other locks, so they may have taken the id or the points.
  if (!payment) throw paymentIdTaken();
  if (!(await holdPoints(tx, payment))) {
    throw tooManyPoints((await findTerms(tx, payer, price)).maxPoints);
  }

  await payable.reserve(tx, payment, price.reservation, now);
  return { payment, venue: terms.venue, refund: null };
}
