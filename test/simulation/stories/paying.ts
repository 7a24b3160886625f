import { randomUUID } from 'node:crypto';
import { checkoutRoutes, type PaymentMethod, type Quote } from '@samobranka/core/contract/checkout';
import { paymentRoutes, type Payment } from '@samobranka/core/contract/payments';
import { isUnresolved } from '@samobranka/core/rules/payments';
import { cardCharge, mostPoints } from '@samobranka/core/rules/points';
import { MINUTE } from '@samobranka/core/rules/time';
import { percentTip, TIP_PERCENTS } from '@samobranka/core/rules/tips';
import type { PaymentBody } from '../../support/payments';
import type { Dice } from '../dice';
import type { Actor, Place, Town } from '../town';

export interface Paying {
  town: Town;
  dice: Dice;
  place: Place;
  payer: Actor;
  target: PaymentBody['target'];
}

function chooseMethod(dice: Dice, { options }: Quote): PaymentMethod {
  const [card] = options.savedCards;
  if (card && dice.chance(0.4)) return { type: 'saved_card', cardId: card.id };
  if (options.sbp && dice.chance(0.25)) return { type: 'sbp' };
  return { type: 'card', save: options.canSaveCard && dice.chance(0.2) };
}

function fillIn({ dice, target }: Paying, quote: Quote): PaymentBody {
  const tip = percentTip(quote.subtotal, dice.pick(TIP_PERCENTS));
  const pointsUsed = dice.pick([0, 0, mostPoints(quote, tip), dice.between(0, quote.maxPoints)]);
  return {
    id: randomUUID(),
    target,
    pointsUsed,
    tip,
    expectedTotal: cardCharge({ subtotal: quote.subtotal, pointsUsed, tip }),
    method: chooseMethod(dice, quote),
    contact: quote.needsContact ? 'friend@example.com' : undefined,
  };
}

async function press({ town, payer }: Paying, body: PaymentBody): Promise<Payment | undefined> {
  town.journal.agreedTotals.set(body.id, body.expectedTotal);
  const payment = await town.ask(payer, checkoutRoutes.pay, { body });
  if (payment) town.journal.hear(payment);
  return payment;
}

async function act({ town, payer }: Paying, action: 'get' | 'abandon', id: string) {
  const payment = await town.ask(payer, paymentRoutes[action], { params: { id } });
  if (payment) town.journal.hear(payment);
  return payment;
}

async function onCardPage(paying: Paying, id: string): Promise<void> {
  const { town, dice } = paying;
  const { approve, decline } = town.around.paymentService;
  const comeBack = async () => react(paying, await act(paying, 'get', id));

  const ways = {
    pays: () => (approve(id), comeBack()),
    paysAndPollsTwice: () => (approve(id), Promise.all([comeBack(), act(paying, 'get', id)])),
    paysAndClosesTheApp: () => approve(id),
    paysWhileCancelling: () => (approve(id), Promise.all([comeBack(), act(paying, 'abandon', id)])),
    paysAfterCancelling: () => act(paying, 'abandon', id).then(() => approve(id)),
    paysLate: () => town.later(dice.between(8 * MINUTE, 14 * MINUTE), () => approve(id)),
    isDeclined: () => (decline(id), comeBack()),
    walksAway: () => undefined,
  };
  const way = dice.weighted({
    pays: 55,
    paysAndPollsTwice: 8,
    paysAndClosesTheApp: 12,
    paysWhileCancelling: 5,
    paysAfterCancelling: 4,
    paysLate: 3,
    isDeclined: 12,
    walksAway: 1,
  });
  await ways[way]();
}

/** What a guest does on seeing the payment in this state. With no reply, they put the phone away. */
async function react(paying: Paying, payment: Payment | undefined): Promise<void> {
  if (!payment) return;
  const { town, dice, place } = paying;
  const { id, state } = payment;

  if (payment.confirmationUrl) return onCardPage(paying, id);
  if (isUnresolved(state) && dice.chance(0.7)) {
    town.later(0, async () => react(paying, await act(paying, 'get', id)));
  }
  if (state === 'failed' && dice.chance(0.7)) town.later(0, () => tryToPay(paying));
  if (state === 'captured' && dice.chance(0.05)) {
    const input = { params: { id }, body: { reason: 'Гость недоволен' } };
    const refund = () => town.ask(place.manager, paymentRoutes.refund, input);
    town.later(dice.between(0, 10 * MINUTE), () => Promise.all(dice.several(1, 2, refund)));
  }
}

export async function tryToPay(paying: Paying): Promise<void> {
  const { town, dice, payer, target } = paying;
  const quote = await town.ask(payer, checkoutRoutes.quote, { body: { target } });
  if (!quote) return;

  const body = fillIn(paying, quote);
  const doubleTap = dice.chance(0.05) ? [body] : [];
  const secondPhone = dice.chance(0.03) ? [fillIn(paying, quote)] : [];
  if (dice.chance(0.02)) town.later(dice.between(0, 15 * MINUTE), () => press(paying, body));

  const presses = [body, ...doubleTap, ...secondPhone].map((sent) => press(paying, sent));
  await react(paying, (await Promise.all(presses)).find(Boolean));
}
