import { describe, expect, it } from 'vitest';
import { en } from './en';
import { ru } from './ru';

const PLURAL_SUFFIX = /_(one|few|many|other)$/;

function flatten(table: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(table).flatMap(([key, value]: [string, string | object]) =>
    typeof value === 'string' ? [[prefix + key, value]] : flatten(value, `${prefix}${key}.`),
  );
}

/** Each key, without its plural suffix, with the values that its texts are given. */
function outline(table: object): Record<string, Set<string>> {
  const keys: Record<string, Set<string>> = {};
  for (const [key, text] of flatten(table)) {
    const values = (keys[key.replace(PLURAL_SUFFIX, '')] ??= new Set());
    for (const value of text.match(/{{\w+/g) ?? []) values.add(value);
  }
  return keys;
}

it('has the same keys in both languages, taking the same values', () => {
  expect(outline(en)).toEqual(outline(ru));
});

describe.each(Object.entries({ ru, en }))('%s', (language, table) => {
  const texts = new Map(flatten(table));

  it('has every plural form of the language', () => {
    const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
    const missing = [...texts.keys()]
      .flatMap((key) => pluralCategories.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)))
      .filter((key) => !texts.has(key));
    expect([...new Set(missing)]).toEqual([]);
  });

  it('has no empty text', () => {
    expect([...texts].filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});
