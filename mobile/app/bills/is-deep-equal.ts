import { replaceEqualDeep } from '@tanstack/react-query';

/** A `memo` comparator for bill rows, whose props are recomputed on every claim. */
export function isDeepEqual(previous: unknown, next: unknown): boolean {
  return replaceEqualDeep(previous, next) === previous;
}
