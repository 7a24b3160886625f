export type CheckoutParams = {
  Receipt: { paymentId: string };
};
