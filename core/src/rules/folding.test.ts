import { expect, test } from 'vitest';
import { foldText } from './folding';

test.each([
  ['  ТЁПЛЫЙ   хлеб! ', 'теплый хлеб'],
  ['Café «Crème-brûlée»', 'cafe creme brulee'],
  ['McDonald’s №1', 'mcdonalds 1'],
  ['Cуши Вoк', 'суши вок'],
  ['Соffее Shор', 'coffee shop'],
  ['ШашлыкoFF', 'шашлыкoff'],
  ['%_*', ''],
])('folds %j as %j', (text, folded) => {
  expect(foldText(text)).toBe(folded);
});
