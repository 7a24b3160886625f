import { sum } from '@samobranka/core/rules/money';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { fiscalItems } from './fiscal-items';

test('points lower the prices, a share of a dish is one unit, and the tip is its own item', () => {
  const lines = [
    { name: 'Пельмени', qty: 2, part: null, amount: 64_000 },
    { name: 'Сбитень', qty: 1, part: '1/3', amount: 20_000 },
  ];
  expect(fiscalItems({ lines, amount: 58_800, tip: 8_400 })).toEqual([
    { description: 'Пельмени', quantity: 2, unitPrice: 22_400 },
    { description: 'Сбитень, 1/3', quantity: 1, unitPrice: 14_000 },
    { description: 'Чаевые', quantity: 1, unitPrice: 8_400 },
  ]);
});

test('units that do not share a sum evenly differ by a kopeck', () => {
  const lines = [{ name: 'Морс', qty: 3, part: null, amount: 30_000 }];
  expect(fiscalItems({ lines, amount: 29_900, tip: 0 })).toEqual([
    { description: 'Морс', quantity: 1, unitPrice: 9_966 },
    { description: 'Морс', quantity: 2, unitPrice: 9_967 },
  ]);
});

test('any lines make at most 80 priced items that add up to the charge', () => {
  const line = fc.record({
    name: fc.constant('Блюдо'),
    part: fc.constant(null),
    qty: fc.integer({ min: 1, max: 99 }),
    amount: fc.nat(1_000_000),
  });
  const payment = fc.record({
    lines: fc.array(line, { maxLength: 200, size: 'max' }),
    amount: fc.nat(35_000_000),
    tip: fc.nat(100_000),
  });
  fc.assert(
    fc.property(payment, (paid) => {
      const items = fiscalItems(paid);
      expect(items.length).toBeLessThanOrEqual(80);
      expect(items.every((item) => item.unitPrice > 0 && item.quantity > 0)).toBe(true);
      expect(sum(items.map((item) => item.quantity * item.unitPrice))).toBe(paid.amount + paid.tip);
    }),
    { seed: 54 },
  );
});
