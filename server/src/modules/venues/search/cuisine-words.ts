import { cuisinesBySynonym, type CuisineId } from '@samobranka/core/catalogue/cuisines';
import { spellingsOf } from '@samobranka/core/rules/spelling';

interface CuisineWord {
  word: string;
  cuisine: CuisineId;
}

const byEarlyLetter = new Map<string, CuisineWord[]>();
const withEarly = (letter: string): CuisineWord[] => byEarlyLetter.get(letter) ?? [];

for (const [synonym, cuisine] of cuisinesBySynonym) {
  // In «italian pizza», the first word already names another cuisine.
  const ownWords = synonym
    .split(' ')
    .filter((word) => word === synonym || !cuisinesBySynonym.has(word));
  for (const word of ownWords.flatMap(spellingsOf)) {
    for (const letter of word.slice(0, 2))
      byEarlyLetter.set(letter, [...withEarly(letter), { word, cuisine }]);
  }
}

/** One typo leaves at least one of a word's first two letters among the first two typed. */
export function likelyCuisineWords(typed: string): CuisineWord[] {
  return withEarly(typed.charAt(0)).concat(withEarly(typed.charAt(1)));
}
