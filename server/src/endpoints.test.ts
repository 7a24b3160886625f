import { expect, test } from 'vitest';
import { z } from 'zod';
import { endpoints } from './endpoints';

const numericQueryFields = endpoints.flatMap(({ route: { path, query } }) => {
  if (!query) return [];
  return Object.entries(z.toJSONSchema(query).properties)
    .filter(([, { type }]) => type === 'number' || type === 'integer')
    .map(([field]) => ({ name: `${path}?${field}`, schema: query.shape[field] }));
});

function listFieldsAccepting(text) {
  return numericQueryFields
    .filter(({ schema }) => schema.safeParse(text).success)
    .map(({ name }) => name);
}

test.for(['', ' ', '0x1', '0b1'])('no numeric query field accepts %j', (text) => {
  expect(listFieldsAccepting(text)).toEqual([]);
});

test.for(['0', '55.7558', '-0.5', '1e-7'])('a coordinate accepts %j', (text) => {
  expect(listFieldsAccepting(text)).toContain('/venues?lat');
});
