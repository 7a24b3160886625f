import { expect, test } from 'vitest';
import { appendWish } from './append-wish';

test.each([
  ['', 'Детский стул'],
  ['Стол у окна', 'Стол у окна. Детский стул'],
  ['Будем с тортом! ', 'Будем с тортом! Детский стул'],
])('appends a wish to "%s" as a new sentence', (text, expected) => {
  expect(appendWish(text, 'Детский стул')).toBe(expected);
});

test('does not repeat a wish', () => {
  expect(appendWish('Нужен детский стул', 'Детский стул')).toBe('Нужен детский стул');
});

test('does not exceed the length limit', () => {
  const text = 'а'.repeat(290);
  expect(appendWish(text, 'Детский стул')).toBe(text);
});
