import type { BillTarget } from '@samobranka/core/contract/checkout';

export type CheckoutParams = {
  /** A share or the whole of a bill, or the order that is in the cart. */
  Checkout: BillTarget | { type: 'preorder' };
  Receipt: { paymentId: string };
  SavedCards: undefined;
  Ledger: { venueId: string; venueName: string };
};
