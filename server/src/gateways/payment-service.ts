export type PaymentService = object;
