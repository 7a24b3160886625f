import { expect, test } from 'vitest';
import { calculateApplicablePoints } from './price-cart';

const balance = { loyaltyPartner: true, maxPointsPct: 30, spendable: 800 };

test('applicable points are limited by maxPointsPct', () => {
  expect(calculateApplicablePoints(100_000, balance)).toBe(300);
});

test('applicable points are limited by the spendable balance', () => {
  expect(calculateApplicablePoints(100_000, { ...balance, spendable: 120 })).toBe(120);
});

test('applicable points never leave a card charge under one rouble', () => {
  expect(calculateApplicablePoints(50_050, { ...balance, maxPointsPct: 100 })).toBe(499);
});

test('no points apply at a venue outside the loyalty programme', () => {
  expect(calculateApplicablePoints(100_000, { ...balance, loyaltyPartner: false })).toBe(0);
});
