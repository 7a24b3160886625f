import { isTableNumber } from '@samobranka/core/rules/bills';
import type { Table } from '@samobranka/core/rules/events';
import { formatRoubles } from '@samobranka/core/rules/money';
import { notice, type Place, type Wording } from './wording';

const plurals = new Intl.PluralRules('ru');

function counted(count: number, one: string, few: string, many: string): string {
  const forms: Partial<Record<Intl.LDMLPluralRule, string>> = { one, few };
  return `${count}\u00a0${forms[plurals.select(count)] ?? many}`;
}

function seating({ startAt, partySize }: Table, place: Place): string[] {
  return [place.when(startAt), counted(partySize, 'гость', 'гостя', 'гостей')];
}

function visit(table: Table, place: Place): string[] {
  return [place.venue, ...seating(table, place)];
}

function formatTable(table: string): string {
  return isTableNumber(table) ? `Стол ${table}` : table;
}

const NO_ANSWER = 'Заведение не успело ответить';

export const ru: Wording = {
  booking_confirmed: (table, place) => notice('Бронь подтверждена', visit(table, place)),
  booking_declined: (table, place) =>
    notice('Бронь не подтвердили', visit(table, place), table.reason ?? NO_ANSWER),
  booking_cancelled: (table, place) =>
    notice('Заведение отменило бронь', visit(table, place), table.reason ?? undefined),
  booking_change_confirmed: (table, place) => notice('Бронь изменена', visit(table, place)),
  booking_change_declined: (table, place) =>
    notice('Бронь не изменили, прежняя в силе', visit(table, place), table.reason ?? NO_ANSWER),
  booking_reminder: (table, place) =>
    notice(
      'Напоминаем о брони',
      visit(table, place),
      'Подтвердите, что придёте, или отмените бронь',
    ),
  slot_freed: (table, place) =>
    notice('Освободился стол', visit(table, place), 'Успейте забронировать'),

  order_accepted: ({ number, pickupAt }, { venue, when }) =>
    notice(`Заказ № ${number} принят`, [venue, `выдача ${when(pickupAt)}`]),
  order_ready: ({ number }, { venue }) =>
    notice(`Заказ № ${number} готов`, [venue], 'Назовите своё имя на выдаче'),
  order_cancelled: ({ number, reason }, { venue }) =>
    notice(`Заказ № ${number} отменён, деньги вернём`, [venue], reason ?? NO_ANSWER),

  bill_paid: ({ table }, { venue }) =>
    notice('Счёт оплачен полностью', [venue, formatTable(table)]),
  payment_captured: ({ charge, pointsEarned }, { venue }) =>
    notice(
      charge > 0 ? `Вы заплатили ${formatRoubles(charge)}` : 'Вы заплатили баллами',
      [venue],
      pointsEarned > 0
        ? `Начислили ${counted(pointsEarned, 'балл', 'балла', 'баллов')}`
        : undefined,
    ),
  payment_refunded: ({ charge }, { venue }) =>
    notice(charge > 0 ? `Вернули вам ${formatRoubles(charge)}` : 'Вернули вам баллы', [venue]),

  post_published: ({ kind, title }, { venue }) =>
    notice(title, [venue, kind === 'promotion' ? 'новая акция' : 'новость']),
  review_replied: (_, { venue }) => notice('На ваш отзыв ответили', [venue]),

  team_invited: (_, { venue }) =>
    notice('Вас приглашают в команду', [venue], 'Приглашение ждёт в профиле'),
  team_removed: (_, { venue }) => notice('Вы больше не в команде', [venue]),
  application_approved: (_, { venue }) =>
    notice('Заявка одобрена', [venue], 'Управляйте заведением на вкладке «Зал»'),
  application_declined: ({ venueName, reason }) =>
    notice('Заявку не одобрили', [venueName], reason),

  staff_booking_requested: (table, place) =>
    notice('Новая бронь ждёт ответа', seating(table, place)),
  staff_booking_placed: (table, place) =>
    notice('Новая бронь', seating(table, place), 'Подтверждена автоматически'),
  staff_booking_change_requested: (table, place) =>
    notice('Гость просит изменить бронь', seating(table, place)),
  staff_booking_changed: (table, place) => notice('Гость изменил бронь', seating(table, place)),
  staff_booking_cancelled: (table, place) => notice('Гость отменил бронь', seating(table, place)),
  staff_guest_coming: (table, place) =>
    notice('Гости подтвердили, что придут', seating(table, place)),
  staff_guest_late: (table, place) =>
    notice(
      `Гости задержатся на ${counted(table.minutes, 'минуту', 'минуты', 'минут')}`,
      seating(table, place),
    ),
  staff_order_placed: ({ number, pickupAt }, { when }) =>
    notice(`Новый заказ № ${number}`, [`Выдача ${when(pickupAt)}`]),
  staff_order_cancelled: ({ number }) => notice(`Заказ № ${number} отменён`, ['Готовить не нужно']),
  staff_payment_received: ({ table, amount, tip }) =>
    notice(`Пришла оплата ${formatRoubles(amount)}`, [
      formatTable(table),
      ...(tip > 0 ? [`чаевые ${formatRoubles(tip)}`] : []),
    ]),
  staff_bill_paid: ({ table }) => notice('Счёт оплачен полностью', [formatTable(table)]),
  staff_review_left: ({ stars }) => notice('Новый отзыв', [`Оценка ${stars} из 5`]),
};
