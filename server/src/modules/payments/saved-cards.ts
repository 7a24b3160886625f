import type { Page, PageQuery } from '@samobranka/core/contract/common';
import type { SavedCard } from '@samobranka/core/contract/payments';
import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { byTime, toPage } from '../../db/paging';
import { savedCards } from '../../db/tables/payments';
import type { ServicePayment } from '../../gateways/payment-service';
import type { Caller } from '../../http/caller';
import { found } from '../../refusal';
import type { Settings } from '../../settings';

export function canSaveCards(settings: Settings, payer: Caller): boolean {
  return settings.PAYMENT_SAVED_CARDS && payer.kind === 'person';
}

/** Saving a card again replaces its reference, so that the guest sees it once. */
export async function saveCard(
  db: Executor,
  userId: string,
  { ref, last4, cardType }: NonNullable<ServicePayment['savedCard']>,
  now: Date,
): Promise<void> {
  await db
    .insert(savedCards)
    .values({ userId, providerRef: ref, last4, cardType, savedAt: now })
    .onConflictDoUpdate({
      target: [savedCards.userId, savedCards.cardType, savedCards.last4],
      set: { providerRef: ref, savedAt: now },
    });
}

export async function findCardRef(
  db: Executor,
  userId: string,
  cardId: string,
): Promise<string | undefined> {
  const [card] = await db
    .select({ ref: savedCards.providerRef })
    .from(savedCards)
    .where(and(eq(savedCards.id, cardId), eq(savedCards.userId, userId)));
  return card?.ref;
}

export async function listSavedCards(
  db: Executor,
  userId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<SavedCard>> {
  const paging = byTime('newest', [savedCards.savedAt, savedCards.id], cursor);
  const rows = await db
    .select()
    .from(savedCards)
    .where(and(eq(savedCards.userId, userId), paging.where))
    .orderBy(...paging.orderBy)
    .limit(limit + 1);
  return toPage(rows, limit, {
    item: ({ id, last4, cardType }) => ({ id, last4, cardType }),
    key: (card) => [card.savedAt, card.id],
  });
}

export async function removeCard(db: Executor, userId: string, cardId: string): Promise<void> {
  const [card] = await db
    .delete(savedCards)
    .where(and(eq(savedCards.id, cardId), eq(savedCards.userId, userId)))
    .returning({ id: savedCards.id });
  found(card);
}
