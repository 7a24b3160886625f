import type { SavedCard } from '@samobranka/core/contract/payments';

export function cardTitle({ cardType, last4 }: SavedCard): string {
  return `${cardType} •• ${last4}`;
}
