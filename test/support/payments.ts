import { randomUUID } from 'node:crypto';
import { checkoutRoutes } from '@samobranka/core/contract/checkout';
import { paymentRoutes, type Payment } from '@samobranka/core/contract/payments';
import type { Input } from '@samobranka/core/contract/route';
import { cardCharge } from '@samobranka/core/rules/points';
import type { ApiClient } from './api-client';
import type { World } from './world';

export type PaymentBody = Input<typeof checkoutRoutes.pay>['body'];
type Target = PaymentBody['target'];
type Choices = Partial<Omit<PaymentBody, 'target'>>;

/** What the app would send after showing the quote. */
export async function paymentBody(
  payer: ApiClient,
  target: Target,
  { pointsUsed = 0, tip = 0, ...choices }: Choices = {},
): Promise<PaymentBody> {
  const { subtotal } = await payer.call(checkoutRoutes.quote, { body: { target } });
  const expectedTotal = cardCharge({ subtotal, pointsUsed, tip });
  return { id: randomUUID(), target, pointsUsed, tip, expectedTotal, ...choices };
}

/** Presses Pay, and stays on the card page. */
export async function startPayment(
  payer: ApiClient,
  target: Target,
  choices?: Choices,
): Promise<Payment> {
  return payer.call(checkoutRoutes.pay, { body: await paymentBody(payer, target, choices) });
}

/** Pays on the card page and comes back to the app. */
export function finishPayment(
  { paymentService }: Pick<World, 'paymentService'>,
  payer: ApiClient,
  { id }: { id: string },
): Promise<Payment> {
  paymentService.approve(id);
  return payer.call(paymentRoutes.get, { params: { id } });
}

export async function pay(
  world: Pick<World, 'paymentService'>,
  payer: ApiClient,
  target: Target,
  choices?: Choices,
): Promise<Payment> {
  return finishPayment(world, payer, await startPayment(payer, target, choices));
}
