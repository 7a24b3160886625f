import { z } from 'zod';

// Written apart from the server's client and sharing nothing with it, so that each checks the other.

export class ProtocolError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    description: string,
  ) {
    super(description);
  }
}

export function invalidRequest(description: string): ProtocolError {
  return new ProtocolError(400, 'invalid_request', description);
}

const amount = z
  .strictObject({ value: z.string().regex(/^\d+\.\d\d$/), currency: z.literal('RUB') })
  .transform(({ value }) => Number(value.replace('.', '')));

export function toAmount(kopecks: number) {
  return { value: (kopecks / 100).toFixed(2), currency: 'RUB' };
}

const receipt = z.strictObject({
  customer: z.union([
    z.strictObject({ email: z.email() }),
    z.strictObject({ phone: z.string().regex(/^\+?\d{11,15}$/) }),
  ]),
  items: z
    .array(
      z.strictObject({
        description: z.string().min(1).max(128),
        quantity: z.int().positive(),
        amount: amount.pipe(z.number().positive()),
        vat_code: z.int().positive(),
      }),
    )
    .min(1)
    .max(80),
});

export const newPayment = z
  .strictObject({
    amount: amount.pipe(z.number().min(100).max(35_000_000)),
    capture: z.boolean(),
    confirmation: z.strictObject({ type: z.literal('redirect'), return_url: z.url() }).optional(),
    description: z.string().max(128),
    metadata: z.record(z.string(), z.string()),
    save_payment_method: z.boolean().optional(),
    payment_method_id: z.string().optional(),
    payment_method_data: z.strictObject({ type: z.literal('sbp') }).optional(),
    receipt: receipt.optional(),
  })
  .refine(
    (body) => !body.confirmation !== !body.payment_method_id,
    'Send either confirmation or payment_method_id',
  )
  .refine(
    (body) => body.capture === Boolean(body.payment_method_data),
    'A card is held first, and SBP has no hold',
  )
  .refine(
    (body) =>
      !body.receipt ||
      body.receipt.items.reduce((sum, item) => sum + item.amount * item.quantity, 0) ===
        body.amount,
    'The receipt does not add up to the amount',
  );
export type NewPayment = z.output<typeof newPayment>;

export const newRefund = z.strictObject({ payment_id: z.string(), amount });
export type NewRefund = z.output<typeof newRefund>;

export function read<Schema extends z.ZodType>(schema: Schema, body: unknown): z.output<Schema> {
  const result = schema.safeParse(body);
  if (!result.success) throw invalidRequest(z.prettifyError(result.error));
  return result.data;
}
