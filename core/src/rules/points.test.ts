import { expect, test } from 'vitest';
import { cardCharge, mostPoints, pointsCap, pointsEarned, spendablePoints } from './points';

test.each([
  [100_000, 5, 50],
  [58_800, 5, 29],
  [1_999, 5, 0],
  // In floats, 3000 × 2.3 / 100 falls just short of 69.
  [300_000, 2.3, 69],
])('%i kopecks at %f percent earn %i points', (amount, rate, points) => {
  expect(pointsEarned(amount, rate)).toBe(points);
});

test('the cap is a whole number of points, never above its percentage', () => {
  expect(pointsCap(100_000, 30)).toBe(300);
  expect(pointsCap(3_333, 30)).toBe(9);
  expect(pointsCap(10_000_000_000, 99.99)).toBe(99_990_000);
});

test('held, pending and owed points cannot be spent', () => {
  expect(spendablePoints({ balance: 800, held: 300, pending: 35 })).toBe(465);
  expect(spendablePoints({ balance: -20, held: 0, pending: 0 })).toBe(0);
});

test('points lower the subtotal and never the tip', () => {
  expect(cardCharge({ subtotal: 84_000, pointsUsed: 252, tip: 8_400 })).toBe(67_200);
});

test('"Maximum" never leaves the card less than a rouble to pay', () => {
  expect(mostPoints({ subtotal: 50_000, maxPoints: 500 }, 0)).toBe(500);
  expect(mostPoints({ subtotal: 3_334, maxPoints: 33 }, 0)).toBe(32);
  expect(mostPoints({ subtotal: 3_334, maxPoints: 33 }, 66)).toBe(33);
});
