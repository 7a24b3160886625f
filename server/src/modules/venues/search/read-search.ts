import { spellingsOf } from '@samobranka/core/rules/spelling';
import type { Executor } from '../../../db/connection';
import { findCandidateWords } from './dictionary';
import { meaningsOf } from './meanings';
import { searchWords } from './terms';

const MOST_WORDS = 8;
const COMMON_PREFIX_LENGTH = 3;

/** People add these to a name that may not have them: «кафе Пушкин», «грузинская кухня». */
const FILLERS = new Set(['кафе', 'ресторан', 'кухня', 'и', 'cafe', 'restaurant', 'cuisine', 'and']);

/**
 * Two tsqueries, each needing every typed word in a venue's name or cuisines. The lenient one
 * forgives typos and fillers, and counts only when the strict one finds nothing in the city, so
 * that «кафе» does not bring up every «кофе».
 */
export interface Search {
  /** Null when there is no point in trying it first. */
  strict: string | null;
  /** Null, which matches nothing, when the text has no words. */
  lenient: string | null;
  /** A guess that many venues match. It chooses the query plan and never changes the result. */
  isLikelyCommon: boolean;
}

function oneOfEach(choices: string[][]): string {
  return choices.map((terms) => `(${[...new Set(terms)].join('|')})`).join('&');
}

export async function readSearch(db: Executor, city: string, text: string): Promise<Search> {
  const typed = searchWords(text).slice(0, MOST_WORDS);
  const withoutFillers = typed.filter((word) => !FILLERS.has(word));
  const telling = withoutFillers.length > 0 ? withoutFillers : typed;
  const cityWords = await findCandidateWords(db, city, telling.flatMap(spellingsOf));
  const words = typed.map((word) => ({
    word,
    ...meaningsOf(word, city, telling.includes(word) ? cityWords : []),
  }));
  const needed = words.filter(({ word }) => telling.includes(word));

  const strict = oneOfEach(words.map(({ exact }) => exact));
  const lenient = oneOfEach(needed.map(({ exact, mistyped }) => [...exact, ...mistyped]));
  const worthTrying = strict !== lenient && needed.every(({ looksRight }) => looksRight);
  return {
    strict: worthTrying ? strict : null,
    lenient: lenient || null,
    isLikelyCommon:
      typed.length > 0 &&
      words.every(
        ({ word, namesCuisine }) =>
          word.length <= COMMON_PREFIX_LENGTH || namesCuisine || FILLERS.has(word),
      ),
  };
}
