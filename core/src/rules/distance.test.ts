import { expect, test } from 'vitest';
import { distanceMetres, walkingMinutes } from './distance';

test('Moscow is 634 km from Saint Petersburg', () => {
  const metres = distanceMetres({ lat: 55.7522, lng: 37.6156 }, { lat: 59.9386, lng: 30.3141 });
  expect(Math.floor(metres / 1000)).toBe(634);
});

test('a walk takes a minute for every 75 metres, and never none', () => {
  expect([0, 350, 600, 900].map(walkingMinutes)).toEqual([1, 5, 8, 12]);
});
