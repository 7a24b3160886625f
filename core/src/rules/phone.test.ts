import { expect, test } from 'vitest';
import { formatPhone, readPhone, readRussianMobile } from './phone';

test.each(['8 (900) 000-00-01', '+7 900 000-00-01', '79000000001', ' 900 000 00 01 '])(
  '%s is one and the same mobile number',
  (typed) => expect(readRussianMobile(typed)).toBe('+79000000001'),
);

test.each([
  ['a digit short', '8 900 000-00-0'],
  ['a digit too long', '+7 900 000-00-011'],
  ['a landline', '+7 495 123-45-67'],
  ['a Kazakh mobile', '+7 701 123 4567'],
  ['a foreign mobile', '+49 1512 3456789'],
  ['one with an extension', '+7 900 000-00-01 доб. 5'],
  ['one inside other text', 'call +79000000001'],
])('no SMS goes to %s', (_, typed) => expect(readRussianMobile(typed)).toBeNull());

test("a venue's landline is a number all the same", () => {
  expect(readPhone('8 (495) 123-45-67')).toBe('+74951234567');
});

test.each([
  ['+79000000001', '+7 900 000-00-01'],
  ['8 (900) 000-00-01', '+7 900 000-00-01'],
  ['+7 900 000-', '+7 900 000'],
  ['9001', '+7 900 1'],
  ['8', '+7'],
  ['+', '+'],
  ['', ''],
])('"%s" is shown as "%s"', (typed, shown) => expect(formatPhone(typed)).toBe(shown));
