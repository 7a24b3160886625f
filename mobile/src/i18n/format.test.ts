import { describe, expect, it } from 'vitest';
import { createFormat } from './format';

const MOSCOW = 180;
const VLADIVOSTOK = 600;
const now = new Date('2027-03-12T15:00:00Z');
const ru = createFormat('ru', now);
const en = createFormat('en', now);

describe('times', () => {
  it('tells the day by the venue’s calendar, not the phone’s', () => {
    expect(ru.dayTime('2027-03-13T09:00:00Z', MOSCOW)).toBe('Завтра, 12:00');
    expect(ru.dayTime('2027-03-13T09:00:00Z', VLADIVOSTOK)).toBe('Сегодня, 19:00');
    expect(en.dayTime('2027-03-12T09:00:00Z', VLADIVOSTOK)).toBe('Yesterday, 19:00');
  });

  it('names the year only when it is another', () => {
    expect(ru.date('2027-03-09')).toBe('9 марта');
    expect(ru.date('2026-12-31')).toBe('31 декабря 2026');
  });

  it('names a month once in a period within it', () => {
    expect(ru.period('2027-03-06', '2027-03-12')).toBe('6–12 марта');
    expect(ru.period('2027-02-28', '2027-03-12')).toBe('28 февраля – 12 марта');
    expect(ru.period('2027-03-12', '2027-03-12')).toBe('12 марта');
  });

  it.each([
    ['2027-03-12T15:00:30Z', 'только что'],
    ['2027-03-12T14:48:00Z', '12 минут назад'],
    ['2027-03-12T14:39:00Z', '21 минуту назад'],
    ['2027-03-12T12:30:00Z', '2 часа назад'],
    ['2027-03-11T10:00:00Z', 'Вчера, 13:00'],
  ])('says of %s «%s»', (moment, words) => {
    expect(ru.ago(moment, MOSCOW)).toBe(words);
  });

  it('remarks on the venue’s zone only when the phone’s differs', () => {
    const phone = -now.getTimezoneOffset();
    expect(ru.zoneNote(phone)).toBeNull();
    expect(ru.zoneNote(phone + 60)).toContain('Время местное');
  });
});

describe('distances', () => {
  it.each([
    [3, '10 м'],
    [347, '350 м'],
    [996, '1 км'],
    [1240, '1,2 км'],
    [12_400, '12 км'],
  ])('rounds %d metres to «%s»', (metres, words) => {
    expect(ru.distance(metres)).toBe(words.replace(' ', '\u00a0'));
  });
});
