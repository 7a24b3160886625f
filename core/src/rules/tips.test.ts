import { expect, test } from 'vitest';
import { percentTip, tipNeedsConfirming } from './tips';

test('a percent tip rounds half up to the kopeck', () => {
  expect(percentTip(84_000, 10)).toBe(8_400);
  expect(percentTip(3_330, 5)).toBe(167);
  expect(percentTip(3_329, 5)).toBe(166);
});

test('only a tip above the subtotal is confirmed a second time', () => {
  expect(tipNeedsConfirming(50_000, 50_000)).toBe(false);
  expect(tipNeedsConfirming(50_001, 50_000)).toBe(true);
});
