import { expect, it, jest } from '@jest/globals';

it('counts in Russian on an engine without Intl.PluralRules, such as Hermes', () => {
  Reflect.deleteProperty(Intl, 'PluralRules');
  const { i18n } = jest.requireActual<typeof import('../src/i18n')>('../src/i18n');

  expect([1, 2, 5, 11, 21].map((count) => i18n.t('common.stars', { count }))).toEqual([
    '1 звезда',
    '2 звезды',
    '5 звёзд',
    '11 звёзд',
    '21 звезда',
  ]);
});
