import { foldedWords } from '@samobranka/core/rules/folding';
import { spellingsOf } from '@samobranka/core/rules/spelling';
import type { VenueRow } from '../../../db/tables/venues';

// Terms go into a tsvector ready-made, past PostgreSQL's own parser, which depends on the locale.
// Each begins with its city, so that a search reads nothing about the rest of the country.

const LONGEST_WORD = 30;

export function searchWords(text: string): string[] {
  return foldedWords(text).map((word) => Array.from(word).slice(0, LONGEST_WORD).join(''));
}

export function spellingsInName(name: string): string[] {
  return searchWords(name).flatMap(spellingsOf);
}

export function wordTerm(city: string, spelling: string): string {
  return `${city}/${spelling}`;
}

export function cuisineTerm(city: string, cuisine: string): string {
  return `${city}#${cuisine}`;
}

export function quoted(term: string): string {
  return `'${term.replace(/['\\]/g, '$&$&')}'`;
}

export function searchTermsOf({
  city,
  name,
  cuisines,
}: Pick<VenueRow, 'city' | 'name' | 'cuisines'>): string {
  const terms = [
    ...spellingsInName(name).map((spelling) => wordTerm(city, spelling)),
    ...cuisines.map((cuisine) => cuisineTerm(city, cuisine)),
  ];
  return terms.map(quoted).join(' ');
}
