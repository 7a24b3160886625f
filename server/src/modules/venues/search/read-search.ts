import { cuisinesBySynonym } from '@samobranka/core/catalogue/cuisines';
import { spellingsOf } from '@samobranka/core/rules/spelling';
import type { Executor } from '../../../db/connection';
import { isDictionaryWord, isTypoOf, likelyWords } from './dictionary';
import { cuisineTerm, quoted, searchWords, wordTerm } from './terms';

const MOST_WORDS = 8;

/** People add these to a name that may not have them: «кафе Пушкин», «грузинская кухня». */
const FILLERS = new Set(['кафе', 'ресторан', 'кухня', 'и', 'cafe', 'restaurant', 'cuisine', 'and']);

const cuisineWords = [...cuisinesBySynonym].flatMap(([synonym, cuisine]) =>
  synonym
    .split(' ')
    .filter((word) => word === synonym || !cuisinesBySynonym.has(word))
    .flatMap(spellingsOf)
    .map((word) => ({ word, cuisine })),
);

/** The terms that one typed word may stand for. */
interface Meanings {
  exact: string[];
  mistyped: string[];
  /** Whether some word begins just so. One that merely holds the letters may be a coincidence. */
  looksRight: boolean;
  isFiller: boolean;
}

function meaningsOf(typedWord: string, city: string, cityWords: string[]): Meanings {
  const spellings = spellingsOf(typedWord);
  const exact = spellings.map((typed) => `${quoted(wordTerm(city, typed))}:*`);
  const mistyped: string[] = [];
  let looksRight = !isDictionaryWord(typedWord);

  for (const typed of spellings.filter(isDictionaryWord)) {
    for (const word of cityWords) {
      if (word.startsWith(typed)) looksRight = true;
      else if (word.includes(typed)) exact.push(quoted(wordTerm(city, word)));
      else if (isTypoOf(typed, word)) mistyped.push(quoted(wordTerm(city, word)));
    }
    for (const { word, cuisine } of cuisineWords) {
      if (word.startsWith(typed)) {
        looksRight = true;
        exact.push(quoted(cuisineTerm(city, cuisine)));
      } else if (isTypoOf(typed, word)) mistyped.push(quoted(cuisineTerm(city, cuisine)));
    }
  }
  return { exact, mistyped, looksRight, isFiller: FILLERS.has(typedWord) };
}

function oneOfEach(choices: string[][]): string {
  return choices.map((terms) => `(${[...new Set(terms)].join('|')})`).join('&');
}

/**
 * Two tsqueries, each needing every typed word in a venue's name or cuisines. The lenient one
 * forgives typos, and counts only when the strict one finds nothing in the city, so that «кафе»
 * does not bring up every «кофе».
 */
interface Search {
  /** Null when there is no point in trying it first. */
  strict: string | null;
  /** Null, which matches nothing, when the text has no words. */
  lenient: string | null;
}

export async function readSearch(db: Executor, city: string, text: string): Promise<Search> {
  const typed = searchWords(text).slice(0, MOST_WORDS);
  const cityWords = await likelyWords(db, city, typed.flatMap(spellingsOf));
  const words = typed.map((word) => meaningsOf(word, city, cityWords));
  const telling = words.every((word) => word.isFiller)
    ? words
    : words.filter((word) => !word.isFiller);

  const strict = oneOfEach(words.map((word) => word.exact));
  const lenient = oneOfEach(telling.map((word) => [...word.exact, ...word.mistyped]));
  const worthTrying = strict !== lenient && words.every((word) => word.looksRight);
  return { strict: worthTrying ? strict : null, lenient: lenient || null };
}
