import fc from 'fast-check';
import { expect, test } from 'vitest';
import { isTypoOf } from './dictionary';
import { listKeyPrefixes, listStoredKeys } from './dictionary-keys';

// A small alphabet makes near matches frequent.
const generateWord = (maxLength) =>
  fc.string({ unit: fc.constantFrom(...'абв'), minLength: 3, maxLength });

function isCandidate(word, typed) {
  const keys = listStoredKeys(word);
  return listKeyPrefixes(typed).some((prefix) => keys.some((key) => key.startsWith(prefix)));
}

test.each([
  ['contains the typed letters', (word, typed) => word.includes(typed)],
  ['is one typo away from the typed letters', (word, typed) => isTypoOf(typed, word)],
])('every word that %s is a candidate', (_, isMatch) => {
  fc.assert(
    fc.property(generateWord(9), generateWord(7), (word, typed) => {
      fc.pre(isMatch(word, typed));
      expect(isCandidate(word, typed)).toBe(true);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test('a word that shares only its first letters is not a candidate', () => {
  expect(isCandidate('сулико', 'султан')).toBe(false);
});
