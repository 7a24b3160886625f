import type { LedgerPayment, LedgerRefund } from './ledger';
import { toAmount } from './protocol';

export const TEST_CARD = { last4: '4477', card_type: 'Mir' };

export function cardPagePath(id: string): string {
  return `/card/${id}`;
}

/** A ledger entry as the protocol writes it. */
export function present(entry: LedgerPayment | LedgerRefund, publicUrl: string) {
  const { id, status } = entry;
  if ('paymentId' in entry) {
    return { id, status, payment_id: entry.paymentId, amount: toAmount(entry.amount) };
  }
  const waitsForGuest = status === 'pending' && entry.request.confirmation;
  return {
    id,
    status,
    amount: toAmount(entry.request.amount),
    metadata: entry.request.metadata,
    confirmation: waitsForGuest ? { confirmation_url: publicUrl + cardPagePath(id) } : undefined,
    cancellation_details: entry.cancellation,
    payment_method: entry.savedCardId && { id: entry.savedCardId, saved: true, card: TEST_CARD },
  };
}
