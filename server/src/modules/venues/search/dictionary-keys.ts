export const MIN_KEY_LENGTH = 3;
/** Typos in this many leading letters get keys of their own. A later typo leaves them intact. */
const HEAD_LENGTH = 4;
/** Distinguishes the start of a word from the same letters inside other words. */
const START_MARKER = '^';

/** The word without its first letter, without its second, and so on through its head. */
function listHeadDeletions(letters: string[]): string[] {
  if (letters.length <= MIN_KEY_LENGTH) return [];
  return Array.from(
    { length: HEAD_LENGTH },
    (_, index) => START_MARKER + letters.toSpliced(index, 1).join(''),
  );
}

/** The keys under which the dictionary stores `word`. The first one is the whole word. */
export function listStoredKeys(word: string): string[] {
  const letters = Array.from(word);
  const suffixes = Array.from({ length: letters.length - MIN_KEY_LENGTH }, (_, index) =>
    letters.slice(index + 1).join(''),
  );
  return [START_MARKER + word, ...listHeadDeletions(letters), ...suffixes];
}

/**
 * If a word contains `typed`, or starts with it but for one typo, one of the word's stored keys
 * starts with one of these prefixes: deleting the typo from both sides makes them equal.
 */
export function listKeyPrefixes(typed: string): string[] {
  const letters = Array.from(typed);
  const head = START_MARKER + letters.slice(0, HEAD_LENGTH).join('');
  return [typed, head, ...listHeadDeletions(letters)];
}
