import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@samobranka/core/rules/time';
import type { Clock } from '@samobranka/server/context';
import { invalidRequest, ProtocolError, type NewPayment, type NewRefund } from './protocol';

export interface LedgerPayment {
  id: string;
  /** The shop's own id, from the metadata. */
  shopId: string;
  request: NewPayment;
  status: 'pending' | 'waiting_for_capture' | 'succeeded' | 'canceled';
  /** When it reached this status. */
  since: number;
  cancellation?: { party: string; reason: string };
  savedCardId?: string;
  refunds: LedgerRefund[];
}

export interface LedgerRefund {
  id: string;
  paymentId: string;
  amount: number;
  status: 'pending' | 'succeeded' | 'canceled';
}

const lapses = {
  pending: { after: HOUR, reason: 'expired_on_confirmation' },
  waiting_for_capture: { after: 7 * DAY, reason: 'expired_on_capture' },
  succeeded: null,
  canceled: null,
};

function known<Entry>(entry: Entry | undefined): Entry {
  if (!entry) throw new ProtocolError(404, 'not_found', 'No such object');
  return entry;
}

/** The service's own record of money, which the tests hold against the server's. */
export class Ledger {
  private readonly paymentsById = new Map<string, LedgerPayment>();
  private readonly paymentsByShopId = new Map<string, LedgerPayment[]>();
  private readonly refundsById = new Map<string, LedgerRefund>();
  private readonly savedCardIds = new Set<string>();

  constructor(
    private readonly clock: Clock,
    private readonly onChange: (entry: LedgerPayment | LedgerRefund) => void,
  ) {}

  payment(id: string): LedgerPayment {
    const payment = known(this.paymentsById.get(id));
    const lapse = lapses[payment.status];
    if (lapse && this.clock.now().getTime() >= payment.since + lapse.after) {
      this.cancel(payment, 'payment_service', lapse.reason);
    }
    return payment;
  }

  /** Everything, or what one payment of the shop has caused, which ought to be one entry at most. */
  payments(shopId?: string): LedgerPayment[] {
    const all = shopId ? (this.paymentsByShopId.get(shopId) ?? []) : this.paymentsById.values();
    return [...all].map(({ id }) => this.payment(id));
  }

  refund(id: string): LedgerRefund {
    return known(this.refundsById.get(id));
  }

  /** What the card has lost to one payment of the shop: charges less refunds. */
  charged(shopId: string): number {
    return this.payments(shopId)
      .filter(({ status }) => status === 'succeeded')
      .flatMap(({ request, refunds }) => [
        request.amount,
        ...refunds.map(({ status, amount }) => (status === 'succeeded' ? -amount : 0)),
      ])
      .reduce((sum, amount) => sum + amount, 0);
  }

  open(request: NewPayment): LedgerPayment {
    if (request.payment_method_id && !this.savedCardIds.has(request.payment_method_id)) {
      throw invalidRequest('No such saved card');
    }
    const payment: LedgerPayment = {
      id: randomUUID(),
      shopId: request.metadata.paymentId ?? '',
      request,
      status: 'pending',
      since: this.clock.now().getTime(),
      refunds: [],
    };
    this.enter(payment);
    return payment;
  }

  enter(payment: LedgerPayment): void {
    this.paymentsById.set(payment.id, payment);
    const earlier = this.paymentsByShopId.get(payment.shopId) ?? [];
    this.paymentsByShopId.set(payment.shopId, [...earlier, payment]);
    for (const refund of payment.refunds) this.refundsById.set(refund.id, refund);
    if (payment.savedCardId) this.savedCardIds.add(payment.savedCardId);
  }

  approve(payment: LedgerPayment): void {
    if (payment.status !== 'pending') return;
    if (payment.request.save_payment_method) {
      payment.savedCardId = randomUUID();
      this.savedCardIds.add(payment.savedCardId);
    }
    this.move(payment, payment.request.capture ? 'succeeded' : 'waiting_for_capture');
  }

  decline(payment: LedgerPayment, reason = 'insufficient_funds'): void {
    if (payment.status === 'pending') this.cancel(payment, 'payment_network', reason);
  }

  endHold(payment: LedgerPayment, action: 'capture' | 'cancel'): void {
    if (payment.status !== 'waiting_for_capture') {
      throw invalidRequest(`Cannot ${action} a payment that is ${payment.status}`);
    }
    if (action === 'capture') this.move(payment, 'succeeded');
    else this.cancel(payment, 'merchant', 'canceled_by_merchant');
  }

  openRefund({ payment_id: paymentId, amount }: NewRefund): LedgerRefund {
    const payment = this.payment(paymentId);
    const returned = payment.refunds
      .filter(({ status }) => status !== 'canceled')
      .reduce((sum, refund) => sum + refund.amount, 0);
    if (payment.status !== 'succeeded' || returned + amount > payment.request.amount) {
      throw invalidRequest('There is not that much to refund');
    }
    const refund: LedgerRefund = { id: randomUUID(), paymentId, amount, status: 'pending' };
    payment.refunds.push(refund);
    this.refundsById.set(refund.id, refund);
    return refund;
  }

  decideRefund(refund: LedgerRefund, status: LedgerRefund['status']): void {
    if (refund.status !== 'pending') return;
    refund.status = status;
    // None is sent for a failed refund.
    if (status === 'succeeded') this.onChange(refund);
  }

  private cancel(payment: LedgerPayment, party: string, reason: string): void {
    payment.cancellation = { party, reason };
    this.move(payment, 'canceled');
  }

  private move(payment: LedgerPayment, status: LedgerPayment['status']): void {
    Object.assign(payment, { status, since: this.clock.now().getTime() });
    this.onChange(payment);
  }
}
