import type { Localized } from '../contract/common';

/** What a person is told before their data is deleted, in the app and on the web page alike. */
export const erasureEffects = {
  profile: {
    ru: 'Сотрём профиль, избранное, отзывы, пожелания, уведомления, сохранённые карты и ваше имя в заказах и счетах.',
    en: 'We erase your profile, favourites, reviews, wishes, notifications, saved cards, and your name on orders and bills.',
  },
  points: { ru: 'Баллы во всех заведениях сгорят.', en: 'You lose your points at every venue.' },
  visits: {
    ru: 'Будущие брони отменим, а за заказы, которые ещё не приняты, вернём деньги.',
    en: 'We cancel your future bookings and refund orders that are not yet accepted.',
  },
  payments: {
    ru: 'Начатые оплаты завершатся. Записи об оплатах останутся для бухгалтерии, но уже без связи с вами.',
    en: 'Payments under way will finish. Payment records stay for accounting, tied to nobody.',
  },
  sessions: {
    ru: 'Вы выйдете на всех устройствах. Отменить удаление нельзя.',
    en: 'You are signed out on every device. This cannot be undone.',
  },
} satisfies Record<string, Localized>;
