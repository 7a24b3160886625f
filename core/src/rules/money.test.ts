import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MAX_KOPECKS } from '../contract/common';
import { formatRoubles, parseRoubles } from './money';

test.each([
  ['150,50', 15050],
  ['150.50', 15050],
  ['150,5', 15050],
  ['1 500', 150000],
  ['1\u00a0250 ₽', 125000],
  ['365р', 36500],
  ['0,07', 7],
])('reads %s as %i kopecks', (typed, kopecks) => {
  expect(parseRoubles(typed)).toBe(kopecks);
});

test.each(['-100', '1,234', '145/180', '15 00', '1e3', '', '999999999999'])(
  'does not guess what "%s" means',
  (typed) => {
    expect(parseRoubles(typed)).toBeNull();
  },
);

test.each([
  [125000, '1 250 ₽'],
  [3334, '33,34 ₽'],
  [5, '0,05 ₽'],
  [-25200, '−252 ₽'],
])('writes %i kopecks as %s', (kopecks, written) => {
  expect(formatRoubles(kopecks)).toBe(written.replaceAll(' ', '\u00a0'));
});

test('reads back any sum that it wrote', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_KOPECKS }), (amount) => {
      expect(parseRoubles(formatRoubles(amount))).toBe(amount);
    }),
    { seed: 1 },
  );
});
