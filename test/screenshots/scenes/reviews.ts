import { linkTo } from '@samobranka/core/contract/links';
import { reviewRoutes, staffReviewRoutes } from '@samobranka/core/contract/reviews';
import { REVIEW_EDIT_DAYS } from '@samobranka/core/rules/reviews';
import { after, DAY } from '@samobranka/core/rules/time';
import { addReview, addVisit } from '../../support/bookings';
import { addGuest, addStaff } from '../../support/people';
import { addVenue } from '../../support/venues';
import { scenes } from '../scenes';

scenes(
  async (world) => {
    const venue = await addVenue(world);
    const [staff, guest] = [await addStaff(world, venue), await addGuest(world)];
    const vera = await addGuest(world, { displayName: 'Вера' });
    const boris = await addGuest(world, { displayName: 'Борис' });

    const text = 'Пришли вшестером, счёт разделили за минуту. Берите с судаком.';
    await addReview(world, vera, venue, { stars: 5, text });
    world.clock.set(after(world.clock.now(), (REVIEW_EDIT_DAYS + 1) * DAY));
    await addVisit(world, guest, venue);
    const { id } = await addReview(world, boris, venue, {
      stars: 4,
      text: 'Вкусно, но ждали полчаса.',
      wish: 'Сделайте музыку потише',
    });
    const body = { text: 'Простите за ожидание! По пятницам теперь работает второй повар.' };
    await staff.call(staffReviewRoutes.reply, { params: { id }, body });
    await vera.call(reviewRoutes.hideAuthor, { params: { id: boris.id } });
    const link = linkTo(world.url, { kind: 'venue', value: venue.id });
    return { staff, guest, vera, boris, link };
  },
  {
    'new-review': { as: ({ guest }) => guest, steps: ['Визиты', '4 звезды'] },
    'own-review': { as: ({ boris }) => boris, steps: ['Визиты', 'Ваш отзыв'] },
    'old-review': { as: ({ vera }) => vera, steps: ['Визиты', 'Ваш отзыв'] },
    'review-menu': {
      as: ({ guest }) => guest,
      link: ({ link }) => link,
      steps: ['Отзывы', 'Действия с отзывом'],
    },
    report: {
      as: ({ guest }) => guest,
      link: ({ link }) => link,
      steps: ['Отзывы', 'Действия с отзывом', 'Пожаловаться'],
    },
    'hidden-authors': { as: ({ vera }) => vera, steps: ['Профиль', 'Скрытые авторы'] },
    'staff-reviews': { as: ({ staff }) => staff, steps: ['Зал', 'Новости', 'Отзывы и пожелания'] },
    reply: {
      as: ({ staff }) => staff,
      steps: ['Зал', 'Новости', 'Отзывы и пожелания', 'Изменить ответ'],
    },
  },
);
