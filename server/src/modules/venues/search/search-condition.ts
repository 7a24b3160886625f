import { cuisinesBySynonym } from '@samobranka/core/catalogue/cuisines';
import { spellingsOf } from '@samobranka/core/rules/spelling';
import { sql, type SQL } from 'drizzle-orm';
import { prepared, type Executor } from '../../../db/connection';
import { venues } from '../../../db/tables/venues';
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
  /** False when the exact terms are sure to find nothing. */
  mayBeExact: boolean;
  isFiller: boolean;
}

function meaningsOf(typedWord: string, city: string, cityWords: string[]): Meanings {
  const spellings = spellingsOf(typedWord);
  const known: string[] = [];
  const mistyped: string[] = [];
  let beginsWord = !spellings.every(isDictionaryWord);

  for (const typed of spellings.filter(isDictionaryWord)) {
    for (const word of cityWords) {
      if (word.startsWith(typed)) beginsWord = true;
      else if (word.includes(typed)) known.push(wordTerm(city, word));
      else if (isTypoOf(typed, word)) mistyped.push(wordTerm(city, word));
    }
    for (const { word, cuisine } of cuisineWords) {
      if (word.startsWith(typed)) known.push(cuisineTerm(city, cuisine));
      else if (isTypoOf(typed, word)) mistyped.push(cuisineTerm(city, cuisine));
    }
  }

  const beginnings = spellings.map((typed) => `${quoted(wordTerm(city, typed))}:*`);
  return {
    exact: [...beginnings, ...known.map(quoted)],
    mistyped: mistyped.map(quoted),
    mayBeExact: beginsWord || known.length > 0,
    isFiller: FILLERS.has(typedWord),
  };
}

function oneOfEach(choices: string[][]): string {
  return choices.map((terms) => `(${[...new Set(terms)].join('|')})`).join('&');
}

const anyMatch = prepared((db) =>
  db
    .select({ found: sql`1` })
    // Planned apart from the limit, which would tempt PostgreSQL to read the table from the top.
    .from(
      sql`(select from ${venues} where search_terms @@ ${sql.placeholder('query')}::tsquery order by ctid offset 0) as matches`,
    )
    .limit(1)
    .prepare('any_search_match'),
);

/**
 * A tsquery that needs every typed word in a venue's name or cuisines. Typos are forgiven only
 * when nothing in the city matches as typed, so «кафе» does not bring up every «кофе».
 */
export async function searchQuery(db: Executor, city: string, text: string): Promise<string> {
  const typed = searchWords(text).slice(0, MOST_WORDS);
  const cityWords = await likelyWords(db, city, typed.flatMap(spellingsOf));
  const words = typed.map((word) => meaningsOf(word, city, cityWords));
  const telling = words.every((word) => word.isFiller)
    ? words
    : words.filter((word) => !word.isFiller);

  const strict = oneOfEach(words.map((word) => word.exact));
  const lenient = oneOfEach(telling.map((word) => [...word.exact, ...word.mistyped]));
  if (strict === lenient || !words.every((word) => word.mayBeExact)) return lenient;
  const matches = await anyMatch(db).execute({ query: strict });
  return matches.length > 0 ? strict : lenient;
}

export async function searchCondition(db: Executor, city: string, text: string): Promise<SQL> {
  const query = await searchQuery(db, city, text);
  return query ? sql`${venues.searchTerms} @@ ${query}::tsquery` : sql`false`;
}
