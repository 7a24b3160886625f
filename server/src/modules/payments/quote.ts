import type { Quote } from '@samobranka/core/contract/checkout';
import type { Context } from '../../context';
import type { Caller } from '../../http/caller';
import { findEarlierPayments, requireNoneUnderWay } from './earlier-payments';
import type { Payable } from './payable';
import { toPurchase } from './payment-view';
import { canSaveCards, listSavedCards } from './saved-cards';
import { findTerms } from './terms';

const CARDS_OFFERED = 10;

export async function quote<Target extends { id: string }>(
  { db, clock, settings }: Context,
  payable: Payable<Target>,
  payer: Caller,
  target: Target,
): Promise<Quote> {
  const now = clock.now();
  const attempt = { id: null, targetId: target.id, userId: payer.id };
  requireNoneUnderWay(await findEarlierPayments(db, attempt, now), target.id);
  const price = await payable.price(db, target, payer, now);
  const { venue, ...terms } = await findTerms(db, payer, price);

  const canSaveCard = canSaveCards(settings, payer);
  const cards = canSaveCard ? await listSavedCards(db, payer.id, { limit: CARDS_OFFERED }) : null;
  return {
    ...toPurchase(price, venue, now),
    ...terms,
    options: { canSaveCard, sbp: settings.PAYMENT_SBP, savedCards: cards?.items ?? [] },
    needsContact: settings.FISCAL_RECEIPTS && payer.kind === 'visitor',
  };
}
