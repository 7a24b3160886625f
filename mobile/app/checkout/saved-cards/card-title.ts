import type { SavedCard } from '@samobranka/core/contract/payments';
import type { TFunction } from 'i18next';

export function cardTitle(t: TFunction, { cardType, last4 }: SavedCard): string {
  return `${cardType === 'Mir' ? t('checkout.cards.mir') : cardType} •• ${last4}`;
}
