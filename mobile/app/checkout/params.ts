export type CheckoutParams = {
  /** A share or the whole of a bill, or the order that is in the cart. */
  Checkout: { type: 'bill'; id: string; scope: 'share' | 'all' } | { type: 'preorder' };
  Receipt: { paymentId: string };
  SavedCards: undefined;
};
