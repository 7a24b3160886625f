import { randomUUID } from 'node:crypto';
import { before, HOUR } from '@samobranka/core/rules/time';
import type { DataContext } from '@samobranka/server/context';
import { users, type UserRow } from '@samobranka/server/db/tables/accounts';
import { reviews } from '@samobranka/server/db/tables/reviews';
import type { VenueRow } from '@samobranka/server/db/tables/venues';
import { countStars } from '@samobranka/server/modules/reviews/rating';
import { cycled } from './pictures';

const names = ['Вера', 'Тимур', 'Ксения', 'Глеб', 'Алсу', 'Павел', 'Дарья', 'Игорь', 'Лиза'];

const opinions: [stars: number, text: string][] = [
  [5, 'Бронь подтвердили за пару минут, стол у окна уже ждал.'],
  [5, 'Ходим всей семьёй каждое воскресенье. Детям дают раскраски.'],
  [4, 'Вкусно и быстро, только вечером шумновато.'],
  [5, 'Оплатили счёт сами и не ждали официанта. Вот бы везде так.'],
  [5, 'Уютно, чисто, и музыка не мешает разговаривать.'],
  [3, 'Еда хорошая, но горячее несли сорок минут.'],
  [5, 'Отмечали день рождения, принесли десерт со свечкой. Спасибо!'],
  [5, ''],
  [4, 'Порции большие, цены честные. Парковки рядом нет.'],
  [5, 'Официант посоветовал блюдо и не ошибся.'],
  [4, 'Хорошее место для обеда. Хочется больше десертов.'],
];

export function addReviewers({ db, clock }: DataContext): Promise<UserRow[]> {
  return db
    .insert(users)
    .values(names.map((displayName) => ({ displayName, createdAt: clock.now() })))
    .returning();
}

export async function addReviews(
  { db, clock }: DataContext,
  venue: VenueRow,
  { reviewers, praise, place }: { reviewers: UserRow[]; praise: string; place: number },
): Promise<void> {
  const rows = reviewers.slice(0, cycled([9, 7, 5, 8, 4, 6], place)).map((reviewer, turn) => {
    const [stars, text] = turn === 0 ? [5, praise] : cycled(opinions, place * 3 + turn);
    const createdAt = before(clock.now(), (20 + 77 * turn + place) * HOUR);
    return {
      userId: reviewer.id,
      venueId: venue.id,
      visitRef: `bill:${randomUUID()}`,
      stars,
      text,
      createdAt,
    };
  });
  await db.transaction(async (tx) => {
    await tx.insert(reviews).values(rows);
    await countStars(tx, rows, 1);
  });
}
