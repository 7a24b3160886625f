import { beginsAlmost } from '@samobranka/core/rules/spelling';
import { sql } from 'drizzle-orm';
import { only, prepared, type Executor } from '../../../db/connection';
import { venueWords } from '../../../db/tables/venue-lookups';
import { spellingsInName } from './terms';

const SHORTEST_TAIL = 2;
const SHORTEST_PART = 3;
const ANYWHERE = 100;
/** Stands before each word, so that its beginning is told from the same letters inside others. */
const START = '^';

/** Numbers, very short words and rare scripts are found by their beginning alone. */
export function isDictionaryWord(spelling: string): boolean {
  return spelling.length >= SHORTEST_PART && !/^\d+$|[\ud800-\udfff]/.test(spelling);
}

export function isTypoOf(typed: string, word: string): boolean {
  if (typed.length > SHORTEST_PART) return beginsAlmost(word, typed);
  // Three letters are a typo away from hundreds of words, so only a dropped fourth is forgiven.
  return [1, 2].some((dropped) => word.slice(0, dropped) + word.slice(dropped + 1) === typed);
}

/** Words are never removed: one that no venue bears any more simply finds nothing. */
export async function addToDictionary(
  db: Executor,
  named: { city: string; name: string }[],
): Promise<void> {
  const entries = named.flatMap(({ city, name }) =>
    spellingsInName(name)
      .filter(isDictionaryWord)
      .map((word) => ({ city, word: START + word })),
  );
  await db.execute(sql`
    insert into ${venueWords} (city, head, tail)
    select distinct city, left(word, cut), substr(word, cut + 1)
    from json_to_recordset(${JSON.stringify(entries)}) as entry (city text, word text),
      generate_series(0, length(word) - ${SHORTEST_TAIL}::int) as cut
    where cut <> ${START.length}
      and (select 1 from ${venueWords} where (city, tail, head) = (entry.city, word, '')) is null
    on conflict do nothing`);
}

/** Letters to look for, how far into a word they may start, and others of which it must have one. */
interface Probe {
  letters: string;
  reach: number;
  others: string;
}

/** One typo leaves one half of a word whole, unless it swaps the two letters in the middle. */
function probesFor(typed: string): Probe[] {
  const middle = Math.floor(typed.length / 2);
  const [first, second] = [typed.slice(0, middle), typed.slice(middle)];
  const swapped = first.slice(0, -1) + second.charAt(0) + first.slice(-1);
  return [
    { letters: typed, reach: ANYWHERE, others: typed },
    {
      letters: START + typed.slice(0, Math.max(middle, SHORTEST_TAIL)),
      reach: 0,
      others: typed.slice(-2),
    },
    { letters: second, reach: START.length + middle + 1, others: first.slice(0, 2) },
    { letters: START + swapped, reach: 0, others: typed },
  ];
}

// The offset keeps each probe a range scan of its own, which a merged join would not be.
const wordsByProbes = prepared((db) =>
  db
    .select({ words: sql<string | null>`string_agg(head || tail, '')` })
    .from(
      sql`json_to_recordset(${sql.placeholder('probes')}) as probe (letters text, reach int, others text), lateral (
        select head, tail from ${venueWords}
        where city = ${sql.placeholder('city')} and tail between letters and letters || chr(65535)
          and length(head) <= reach
          and head || tail like any((select array['%' || left(others, 1) || '%', '%' || right(others, 1) || '%'])::text[])
        offset 0
      ) as found`,
    )
    .prepare('words_by_probes'),
);

/** The city's words that hold a typed spelling or are a typo away from one, and some that are not. */
export async function likelyWords(db: Executor, city: string, typed: string[]): Promise<string[]> {
  const probes = typed.filter(isDictionaryWord).flatMap(probesFor);
  if (probes.length === 0) return [];
  const { words } = only(await wordsByProbes(db).execute({ city, probes: JSON.stringify(probes) }));
  return words?.split(START).slice(1) ?? [];
}
