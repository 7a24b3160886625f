import { expect, test } from 'vitest';
import { beginsAlmost, spellingsOf } from './spelling';

test.each([
  ['теплый', 'tepliy'],
  ['теплый', 'tyoplyj'],
  ['хлеб', 'khleb'],
  ['хлеб', 'hleb'],
  ['пицца', 'pizza'],
  ['кофе', 'coffee'],
  ['шоколадница', 'shokoladnitsa'],
  ['якитория', 'yakitoriya'],
  ['борщ', 'borsch'],
])('%s and %s sound the same', (cyrillic, latin) => {
  expect(spellingsOf(latin).at(-1)).toBe(spellingsOf(cyrillic).at(-1));
});

test.each(['пекарня', 'пекар', 'пикарня', 'пекрня', 'пеккарня', 'пеакрня', 'епкар', 'екарня'])(
  '«пекарня» begins almost as %s',
  (typed) => expect(beginsAlmost('пекарня', typed)).toBe(true),
);

test.each(['пикорня', 'пкрня', 'епакрня', 'пекарнями'])(
  '%s is more than one typo from «пекарня»',
  (typed) => expect(beginsAlmost('пекарня', typed)).toBe(false),
);
