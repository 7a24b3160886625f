import { expect, test } from 'vitest';
import { venueTime } from '../rules/time';
import { cities, cityById, cityByName, nearestCity, streetAddress } from './cities';
import { cuisineByName, cuisineIds, cuisineName } from './cuisines';

test('every city is found by its id and by both of its names', () => {
  for (const city of cities) {
    expect([city.id, city.name.ru, city.name.en].map(cityByName)).toEqual([city, city, city]);
  }
  expect(cityByName('г. Орел')?.id).toBe('oryol');
});

test('a city has its own time zone, also a small regional capital', () => {
  const zones = ['saint-petersburg', 'perm', 'vladivostok', 'anadyr'].map(
    (id) => cityById(id)?.timeZone,
  );
  expect(zones).toEqual(['Europe/Moscow', 'Asia/Yekaterinburg', 'Asia/Vladivostok', 'Asia/Anadyr']);
});

test("each city's offset is that of its time zone, in winter and in summer", () => {
  for (const { timeZone, utcOffsetMinutes } of cities) {
    const clock = new Intl.DateTimeFormat('ru', { timeZone, timeStyle: 'short' });
    for (const moment of [new Date('2027-01-15'), new Date('2027-07-15')]) {
      expect(venueTime(moment, utcOffsetMinutes)).toBe(clock.format(moment));
    }
  }
});

test('a position belongs to the city with the nearest centre', () => {
  expect(nearestCity({ lat: 58.1, lng: 56.4 }).id).toBe('perm');
});

test.each([
  ['Россия, 101000, город Москва, Покровка, 17', 'Покровка, 17'],
  ['Россия, Химки, Ленинградская, 1', 'Химки, Ленинградская, 1'],
  ['Москва', 'Москва'],
])('in Moscow the address «%s» is shown as «%s»', (address, shown) => {
  expect(streetAddress({ address, city: 'moscow' })).toBe(shown);
});

test('a cuisine is read by its id, its names and the tags of maps', () => {
  for (const id of cuisineIds) {
    expect([id, cuisineName(id, 'ru'), cuisineName(id, 'en')].map(cuisineByName)).toEqual([
      id,
      id,
      id,
    ]);
  }
  const names = ['coffee_shop', 'Японская кухня', 'steak_house', 'constructor'];
  expect(names.map(cuisineByName)).toEqual(['coffee', 'japanese', 'steak', undefined]);
});
