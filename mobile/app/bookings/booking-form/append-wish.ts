import { MAX_WISHES_LENGTH } from '@samobranka/core/contract/bookings';

/** Appends `wish` as a sentence, unless `text` contains it or the result would be too long. */
export function appendWish(text: string, wish: string): string {
  const trimmed = text.trim();
  if (trimmed === '') return wish;
  if (trimmed.toLowerCase().includes(wish.toLowerCase())) return text;

  const separator = /[.,;!?]$/.test(trimmed) ? ' ' : '. ';
  const appended = trimmed + separator + wish;
  return appended.length <= MAX_WISHES_LENGTH ? appended : text;
}
