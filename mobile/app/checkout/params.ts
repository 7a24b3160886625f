import type { BillTarget } from '@samobranka/core/contract/checkout';

export type CheckoutParams = {
  /** A share or the whole of a bill, or the order that is in the cart. */
  Checkout: BillTarget | { type: 'preorder'; pointsUsed?: number };
  /** With `paying`, it leads on to the bill or order; an old receipt just closes. */
  Receipt: { paymentId: string; paying?: boolean };
  SavedCards: undefined;
  Ledger: { venueId: string; venueName: string };
};
