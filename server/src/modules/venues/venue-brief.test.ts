import { expect, test } from 'vitest';
import { toVenueBrief } from './venue-brief';

test('a brief omits the country and the city from an imported address', () => {
  const venue = {
    id: 'a',
    name: 'Палкинъ',
    city: 'saint-petersburg',
    address: 'Россия, Санкт-Петербург, Невский проспект, 47',
    cuisines: [],
    photos: [],
    timeZone: 'Europe/Moscow',
  };

  expect(toVenueBrief(venue, new Date()).address).toBe('Невский проспект, 47');
});
