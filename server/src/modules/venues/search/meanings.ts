import { spellingsOf } from '@samobranka/core/rules/spelling';
import { likelyCuisineWords } from './cuisine-words';
import { isDictionaryWord, isTypoOf } from './dictionary';
import { cuisineTerm, quoted, wordTerm } from './terms';

/** From this length on, letters with a typo in them still tell which longer word is being typed. */
const TELLING_LENGTH = 7;
/** PostgreSQL walks a query by recursion, and runs out of stack on tens of thousands of terms. */
const MOST_TERMS = 1000;
const MAX_LISTED_COMPLETIONS = 8;

/** The terms that one typed word may stand for. */
interface Meanings {
  exact: string[];
  mistyped: string[];
  /** Whether some word begins just so. One that merely holds the letters may be a coincidence. */
  looksRight: boolean;
  namesCuisine: boolean;
}

function termsOf(found: { term: string }[]): string[] {
  return [...new Set(found.map(({ term }) => term))].slice(0, MOST_TERMS).map(quoted);
}

function meaningsOfSpelling(typed: string, city: string, cityWords: string[]): Meanings {
  const inNames = cityWords
    .filter((word) => word.includes(typed) || isTypoOf(typed, word))
    .map((word) => ({ word, term: wordTerm(city, word) }));
  const inCuisines = likelyCuisineWords(typed)
    .filter(({ word }) => word.startsWith(typed) || isTypoOf(typed, word))
    .map(({ word, cuisine }) => ({ word, term: cuisineTerm(city, cuisine) }));

  const alike = [...inNames, ...inCuisines];
  const near = alike.filter(({ word }) => !word.includes(typed));
  // A few letters almost begin dozens of longer words, which would bury a whole one that was meant.
  const likely = near.filter(
    ({ word }) => word.length <= typed.length + 1 || typed.length >= TELLING_LENGTH,
  );
  // `listPrefixTerms` covers the words that start with `typed`.
  const holding = inNames.filter(({ word }) => word.indexOf(typed) > 0);
  return {
    exact: termsOf([...inCuisines.filter(({ word }) => word.includes(typed)), ...holding]),
    mistyped: termsOf(likely.length > 0 ? likely : near),
    looksRight: alike.some(({ word }) => word.startsWith(typed)),
    namesCuisine: inCuisines.length > 0,
  };
}

/** GIN reads every match of a prefix term but can skip through an exact one, so a few words are listed. */
function listPrefixTerms(typed: string, city: string, cityWords: string[]): string[] {
  const completions = cityWords.filter((word) => word.startsWith(typed));
  const canList =
    isDictionaryWord(typed) &&
    completions.length > 0 &&
    completions.length <= MAX_LISTED_COMPLETIONS;
  if (canList) return completions.map((word) => quoted(wordTerm(city, word)));
  return [`${quoted(wordTerm(city, typed))}:*`];
}

export function meaningsOf(word: string, city: string, cityWords: string[]): Meanings {
  const spellings = spellingsOf(word);
  const prefixTerms = spellings.flatMap((typed) => listPrefixTerms(typed, city, cityWords));
  const found = spellings
    .filter(isDictionaryWord)
    .map((typed) => meaningsOfSpelling(typed, city, cityWords));
  return {
    exact: [...prefixTerms, ...found.flatMap(({ exact }) => exact)],
    // A like sound with a typo on top is a long way off, so typos in the letters themselves go first.
    mistyped: found.find(({ mistyped }) => mistyped.length > 0)?.mistyped ?? [],
    looksRight: !isDictionaryWord(word) || found.some(({ looksRight }) => looksRight),
    namesCuisine: found.some(({ namesCuisine }) => namesCuisine),
  };
}
