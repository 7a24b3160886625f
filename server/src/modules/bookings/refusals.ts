import type { Slot } from '@samobranka/core/contract/bookings';
import type { Localized } from '@samobranka/core/contract/common';
import {
  BOOKING_DAYS_AHEAD,
  MAX_OPEN_BOOKINGS,
  MAX_SLOT_WATCHES,
} from '@samobranka/core/rules/bookings';
import type { BookingRow } from '../../db/tables/bookings';
import { Refusal } from '../../refusal';

const reasons = {
  not_bookable: {
    ru: 'Это место сейчас не принимает брони в приложении',
    en: 'This venue is not taking bookings in the app right now',
  },
  too_soon: {
    ru: 'На это время бронь уже не принимаем. Выберите более позднее',
    en: 'It is too late to book this time. Choose a later one',
  },
  too_far: {
    ru: `Забронировать можно не больше чем на ${BOOKING_DAYS_AHEAD} дней вперёд`,
    en: `Tables can be booked up to ${BOOKING_DAYS_AHEAD} days ahead`,
  },
  outside_hours: {
    ru: 'На это время стол забронировать нельзя. Выберите другое',
    en: 'This time cannot be booked. Choose one of those offered',
  },
  already_booked: {
    ru: 'У вас уже есть бронь здесь на это время',
    en: 'You already have a booking here at this time',
  },
  id_reused: {
    ru: 'Эта бронь уже создана с другими данными. Проверьте список броней',
    en: 'This booking was already made with other details. Check the list of bookings',
  },
  too_many_bookings: {
    ru: `Предстоящих броней может быть не больше ${MAX_OPEN_BOOKINGS}`,
    en: `You can have at most ${MAX_OPEN_BOOKINGS} upcoming bookings`,
  },
  too_many_watches: {
    ru: `В листе ожидания может быть не больше ${MAX_SLOT_WATCHES} записей`,
    en: `You can wait for at most ${MAX_SLOT_WATCHES} tables at once`,
  },
  too_late_to_cancel: {
    ru: 'До визита меньше часа. Чтобы отменить или изменить бронь, позвоните в заведение',
    en: 'The visit is less than an hour away. Call the venue to cancel or change the booking',
  },
  too_early_or_late: {
    ru: 'Сообщить об этом можно не раньше чем за три часа до визита и не позже чем через час после его начала',
    en: 'You can say this from three hours before the visit until an hour after it starts',
  },
  not_started: {
    ru: 'Время этой брони ещё не наступило',
    en: 'The time of this booking has not come yet',
  },
  booking_changed: {
    ru: 'Бронь только что изменилась. Проверьте её ещё раз',
    en: 'The booking has just changed. Please look at it again',
  },
} satisfies Record<string, Localized>;

export function refuse(code: keyof typeof reasons): Refusal {
  return new Refusal(409, code, reasons[code]);
}

export function noRoom(nearest: Slot[]): Refusal {
  return new Refusal(
    409,
    'no_room',
    { ru: 'На это время мест уже не хватает', en: 'There are not enough seats at this time' },
    { nearest },
  );
}

const states: Record<BookingRow['state'], Localized> = {
  requested: { ru: 'Бронь ещё не подтверждена', en: 'The booking is not confirmed yet' },
  confirmed: { ru: 'Бронь уже подтверждена', en: 'The booking is already confirmed' },
  declined: { ru: 'Бронь уже отклонена', en: 'The booking has already been declined' },
  cancelled: { ru: 'Бронь уже отменена', en: 'The booking has already been cancelled' },
  completed: { ru: 'Визит уже состоялся', en: 'The visit has already taken place' },
  no_show: { ru: 'Уже отмечено, что гости не пришли', en: 'It is already marked as a no-show' },
};

export function wrongState({ state }: BookingRow): Refusal {
  return new Refusal(409, 'wrong_state', states[state], { state });
}
