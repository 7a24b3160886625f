import { expect, test } from 'vitest';
import { classifyAdjustment, formatReceiptLine } from './receipt-lines';

test.each([
  [1, null, 'Морс'],
  [2, null, 'Морс × 2'],
  [1, '1/3', 'Морс, ⅓'],
])('formats a line with qty %i and part %s as "%s"', (qty, part, expected) => {
  expect(formatReceiptLine({ name: 'Морс', qty, part, amount: 20_000 })).toBe(expected);
});

test.each([
  [-100, 'alreadyPaid'],
  [-99, 'rounding'],
  [99, 'rounding'],
  [100, 'remainder'],
])('classifies an adjustment of %i kopecks as %s', (adjustment, expected) => {
  expect(classifyAdjustment(adjustment)).toBe(expected);
});
