import { beginsAlmost } from '@samobranka/core/rules/spelling';
import { sql } from 'drizzle-orm';
import { only, prepared, type Executor } from '../../../db/connection';
import { venueWords } from '../../../db/tables/venue-lookups';
import { listKeyPrefixes, listStoredKeys, MIN_KEY_LENGTH } from './dictionary-keys';
import { spellingsInName, wordTerm } from './terms';

/** Numbers and very short words are found by their prefix alone. */
export function isDictionaryWord(spelling: string): boolean {
  return spelling.length >= MIN_KEY_LENGTH && !/^\d+$/.test(spelling);
}

export function isTypoOf(typed: string, word: string): boolean {
  if (typed.length > MIN_KEY_LENGTH) return beginsAlmost(word, typed);
  // Three letters are a typo away from hundreds of words, so only a dropped fourth is forgiven.
  return [1, 2].some((dropped) => word.slice(0, dropped) + word.slice(dropped + 1) === typed);
}

/** Words are never removed: one that no venue has any more matches nothing. */
export async function addToDictionary(
  db: Executor,
  venues: { city: string; name: string }[],
): Promise<void> {
  const entries = new Map<string, { city: string; word: string; keys: string[] }>();
  for (const { city, name } of venues) {
    for (const word of spellingsInName(name).filter(isDictionaryWord)) {
      entries.set(wordTerm(city, word), { city, word, keys: listStoredKeys(word) });
    }
  }
  await db.execute(sql`
    insert into ${venueWords} (city, key, word)
    select city, unnest(keys), word
    from json_to_recordset(${JSON.stringify([...entries.values()])}) as entry (city text, word text, keys text[])
    where (select 1 from ${venueWords} where (city, key, word) = (entry.city, keys[1], entry.word)) is null
    on conflict do nothing`);
}

// `offset 0` keeps each prefix a range scan of its own. U+10FFFF is the last code point.
const getWordsByKeyPrefixQuery = prepared((db) =>
  db
    .select({ words: sql<string | null>`string_agg(distinct word, ' ')` })
    .from(
      sql`json_array_elements_text(${sql.placeholder('prefixes')}) as prefix, lateral (
        select word from ${venueWords}
        where city = ${sql.placeholder('city')} and key between prefix and prefix || chr(1114111)
        offset 0
      ) as matches`,
    )
    .prepare('words_by_key_prefix'),
);

/** A superset of the city's words that contain one of `spellings` or are a typo away from one. */
export async function findCandidateWords(
  db: Executor,
  city: string,
  spellings: string[],
): Promise<string[]> {
  const prefixes = new Set(spellings.filter(isDictionaryWord).flatMap(listKeyPrefixes));
  if (prefixes.size === 0) return [];
  const { words } = only(
    await getWordsByKeyPrefixQuery(db).execute({ city, prefixes: JSON.stringify([...prefixes]) }),
  );
  return words?.split(' ') ?? [];
}
