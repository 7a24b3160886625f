import { expect, it } from 'vitest';
import { drawingOfDish, drawingOfVenue } from './drawings';

it.each([
  ['Пельмени с судаком', 'Горячее', 'dumpling'],
  ['Цыплёнок барбекю 28 см', 'Пицца', 'pizza'],
  ['Капучино', 'Напитки', 'coffee'],
  ['Судак на пару', 'Горячее', 'fish'],
  ['Сырники', 'Завтраки', 'pancakes'],
  ['Сюрприз от шефа', 'Горячее', 'plate'],
])('draws «%s» from «%s» as %s', (name, category, illustration) => {
  expect(drawingOfDish(name, category)[0]).toBe(illustration);
});

it('draws a venue by its speciality before its country, and by its name without either', () => {
  expect(drawingOfVenue({ cuisines: ['japanese', 'noodles'] })[0]).toBe('noodles');
  expect(drawingOfVenue({ cuisines: [], name: 'Пиццерия у моста' })[0]).toBe('pizza');
});
