import { randomUUID } from 'node:crypto';
import type { AnyInput, Route } from '@samobranka/core/contract/route';
import { z } from 'zod';
import { withValue, type Path } from './calls';

type Schema = z.core.JSONSchema.JSONSchema;

// An empty registry inlines the named schemas.
const JSON_SCHEMA_OPTIONS = { io: 'input', unrepresentable: 'any', metadata: z.registry() };

const cursorOf = (key: unknown) => Buffer.from(JSON.stringify(key)).toString('base64url');
const SOME_ID = '00000000-0000-4000-8000-000000000000';

const WRONG_ANYWHERE = [
  undefined,
  null,
  true,
  '',
  'слово',
  -1,
  0.5,
  1e308,
  [[]],
  { a: {} },
  'a\0b',
  'ж'.repeat(2100),
];
const HALF_A_PAIR = 'a\ud83d';
const AWKWARD_TEXTS = [`%_\\'"{,}; --`, '<b>&:*|!(', '😀😀'];
const AWKWARD_CURSORS = [
  1e308,
  -1,
  [],
  [1e308, SOME_ID],
  ['\0', SOME_ID],
  ['0000-01-01T00:00:00Z', SOME_ID],
].map(cursorOf);

const EXTREMES_BY_FORMAT = {
  date: ['0000-01-01', '9999-12-31', '2027-02-30'],
  'date-time': [
    '0000-01-01T00:00:00+23:59',
    '9999-12-31T23:30:00-23:00',
    '2027-03-12T19:00:00.0000001+03:00',
  ],
};

/** Values at the very edge of what a schema takes, which therefore reach the route's own code. */
function extremesOf(schema: Schema, sample: unknown): unknown[] {
  if (schema.enum) return [schema.enum[0], schema.enum.at(-1)];
  if (schema.format === 'uuid') return [randomUUID()];
  if (schema.format in EXTREMES_BY_FORMAT) return EXTREMES_BY_FORMAT[schema.format];
  if (schema.type === 'string') return ['щ'.repeat(schema.maxLength ?? 1), ...AWKWARD_TEXTS];
  if (schema.type === 'array') return [[], Array(schema.maxItems ?? 5000).fill(sample?.[0])];
  if (schema.type === 'integer' || schema.type === 'number') {
    return [0, 5e-324, schema.minimum ?? -(2 ** 53), schema.maximum ?? 2 ** 53];
  }
  return [];
}

const describes = ({ required = [], properties }: Schema, sample: unknown) =>
  sample &&
  required.every(
    (name) => name in sample && (properties[name].const ?? sample[name]) === sample[name],
  );

function* fieldsOf(schema: Schema, sample: unknown, path: Path): Generator<[Path, unknown[]]> {
  const branches = schema.anyOf ?? schema.oneOf ?? [schema];
  yield [path, branches.flatMap((branch) => extremesOf(branch, sample))];
  for (const { properties = {}, items } of branches.filter((branch) => describes(branch, sample))) {
    const children = [...Object.entries(properties), ...(items ? [[0, items]] : [])];
    for (const [step, child] of children) yield* fieldsOf(child, sample[step], [...path, step]);
  }
}

/** The payment service remembers an id, and would refuse it with another sum. */
const afresh = (input: AnyInput) =>
  input.body?.id ? withValue(input, ['body', 'id'], randomUUID()) : input;

/** The good input with one field at a time spoilt, for every field that the contract declares. */
export function* spoil(
  route: Route,
  input: AnyInput,
): Generator<{ what: string; input: AnyInput }> {
  for (const part of ['params', 'query', 'body'] as const) {
    if (!route[part]) continue;
    const schema = z.toJSONSchema(route[part], JSON_SCHEMA_OPTIONS);
    for (const [path, extremes] of fieldsOf(schema, input[part] ?? {}, [part])) {
      if (part !== 'body' && path.length === 1) continue;
      const special =
        part === 'body' ? [HALF_A_PAIR] : path.includes('cursor') ? AWKWARD_CURSORS : [];
      for (const value of new Set([...WRONG_ANYWHERE, ...extremes, ...special])) {
        const what = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 40)}`;
        yield { what, input: withValue(afresh(input), path, value) };
      }
    }
  }
}
