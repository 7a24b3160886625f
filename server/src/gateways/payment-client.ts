import type { Kopecks } from '@samobranka/core/rules/money';
import { z } from 'zod';
import type { Settings } from '../settings';
import { exchange, type Exchange } from './http-exchange';
import type {
  Answer,
  Charge,
  FiscalReceipt,
  PaymentService,
  ServicePayment,
  ServiceRefund,
} from './payment-service';

const MAX_DESCRIPTION = 128;

/** Never leaves half of a character at the end. */
function shortened(description: string): string {
  return description.slice(0, MAX_DESCRIPTION).replace(/[\ud800-\udbff]$/, '');
}

function toAmount(amount: Kopecks): object {
  const digits = String(amount).padStart(3, '0');
  return { value: `${digits.slice(0, -2)}.${digits.slice(-2)}`, currency: 'RUB' };
}

function toSource({ source, returnUrl }: Charge): object {
  const confirmation = { type: 'redirect', return_url: returnUrl };
  switch (source.type) {
    case 'card':
      return { capture: false, confirmation, ...(source.save && { save_payment_method: true }) };
    case 'saved_card':
      return { capture: false, payment_method_id: source.ref };
    case 'sbp':
      return { capture: true, confirmation, payment_method_data: { type: 'sbp' } };
  }
}

function toReceipt({ customer, vatCode, items }: FiscalReceipt): object {
  return {
    customer,
    items: items.map((item) => ({
      description: shortened(item.description),
      quantity: item.quantity,
      amount: toAmount(item.unitPrice),
      vat_code: vatCode,
    })),
  };
}

function toPayment(charge: Charge): object {
  return {
    amount: toAmount(charge.amount),
    ...toSource(charge),
    description: shortened(charge.description),
    metadata: { paymentId: charge.paymentId },
    receipt: charge.receipt && toReceipt(charge.receipt),
  };
}

const cancellation = z.object({ reason: z.string() }).nullish();

const savedMethod = z
  .object({
    id: z.string(),
    saved: z.literal(true),
    card: z.object({ last4: z.string(), card_type: z.string() }),
  })
  .transform(({ id, card }) => ({ ref: id, last4: card.last4, cardType: card.card_type }));

const paymentReply = z
  .object({
    id: z.string().min(1),
    status: z.enum(['pending', 'waiting_for_capture', 'succeeded', 'canceled']),
    metadata: z.object({ paymentId: z.string().optional() }).nullish(),
    confirmation: z.object({ confirmation_url: z.string().optional() }).nullish(),
    cancellation_details: cancellation,
    // Any other method is of no use to us, and no reason to doubt the rest.
    payment_method: savedMethod.optional().catch(undefined),
  })
  .transform((reply): ServicePayment => ({
    ref: reply.id,
    paymentId: reply.metadata?.paymentId,
    status: reply.status,
    confirmationUrl: reply.confirmation?.confirmation_url,
    declineReason: reply.cancellation_details?.reason,
    savedCard: reply.payment_method,
  }));

const refundReply = z
  .object({
    id: z.string().min(1),
    payment_id: z.string().optional(),
    status: z.enum(['pending', 'succeeded', 'canceled']),
    cancellation_details: cancellation,
  })
  .transform((reply): ServiceRefund => ({
    ref: reply.id,
    paymentRef: reply.payment_id,
    status: reply.status,
    declineReason: reply.cancellation_details?.reason,
  }));

const errorReply = z.object({ code: z.string() });

function parse<Value>(schema: z.ZodType<Value>, body: string): Value | undefined {
  try {
    return schema.parse(JSON.parse(body));
  } catch {
    return undefined;
  }
}

function toAnswer<Value>(schema: z.ZodType<Value>, reply: Exchange): Answer<Value> {
  if (reply.status === null) {
    return { outcome: reply.connected ? 'unknown' : 'turned_away', cause: reply.cause };
  }
  const value = reply.status === 200 ? parse(schema, reply.body) : undefined;
  if (value) return { outcome: 'answered', value };

  const cause = `${reply.status} ${parse(errorReply, reply.body)?.code ?? ''}`.trim();
  if (reply.status === 400) return { outcome: 'rejected', cause };
  return { outcome: reply.status > 400 && reply.status < 500 ? 'turned_away' : 'unknown', cause };
}

export function createPaymentClient(
  settings: Pick<Settings, 'PAYMENT_SERVICE_URL' | 'PAYMENT_SHOP_ID' | 'PAYMENT_SECRET'>,
): PaymentService {
  const auth = `${settings.PAYMENT_SHOP_ID}:${settings.PAYMENT_SECRET}`;
  const address = (path: string[]): URL =>
    new URL([settings.PAYMENT_SERVICE_URL, ...path.map(encodeURIComponent)].join('/'));

  function get(path: string[], signal: AbortSignal): Promise<Exchange> {
    return exchange(address(path), { auth, signal });
  }

  function post(path: string[], key: string, body: object, signal: AbortSignal): Promise<Exchange> {
    const headers = { 'Content-Type': 'application/json', 'Idempotence-Key': key };
    return exchange(address(path), { method: 'POST', auth, headers, signal }, JSON.stringify(body));
  }

  return {
    async createPayment(charge, deadline) {
      const reply = await post(['payments'], charge.paymentId, toPayment(charge), deadline);
      return toAnswer(paymentReply, reply);
    },
    async readPayment(ref, deadline) {
      return toAnswer(paymentReply, await get(['payments', ref], deadline));
    },
    async endHold({ paymentId, ref }, action, deadline) {
      const reply = await post(['payments', ref, action], `${paymentId}:${action}`, {}, deadline);
      return toAnswer(paymentReply, reply);
    },
    async createRefund({ key, paymentRef, amount }, deadline) {
      const body = { payment_id: paymentRef, amount: toAmount(amount) };
      return toAnswer(refundReply, await post(['refunds'], key, body, deadline));
    },
    async readRefund(ref, deadline) {
      return toAnswer(refundReply, await get(['refunds', ref], deadline));
    },
  };
}
