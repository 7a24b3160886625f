import { expect, test } from 'vitest';
import { en } from './en';
import { ru } from './ru';

const place = { venue: 'Маяк', when: String };

test.each([
  { wording: ru, table: '7', expected: 'Маяк · Стол 7' },
  { wording: ru, table: 'Стол у окна', expected: 'Маяк · Стол у окна' },
  { wording: en, table: '7', expected: 'Маяк · Table 7' },
  { wording: en, table: 'Bar', expected: 'Маяк · Bar' },
])('formats the table $table as $expected', ({ wording, table, expected }) => {
  expect(wording.bill_paid({ table }, place).body).toBe(expected);
});
