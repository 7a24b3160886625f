import type { Localized } from '@samobranka/core/contract/common';
import {
  formatRoubles,
  MAXIMUM_CHARGE,
  MINIMUM_CHARGE,
  type Kopecks,
} from '@samobranka/core/rules/money';
import { Refusal } from '../../refusal';

export const TOO_MANY_PAYMENTS: Localized = {
  ru: 'Слишком много попыток оплаты. Попробуйте через 10 минут',
  en: 'Too many payment attempts. Try again in 10 minutes',
};

export function paymentUnderWay(paymentId: string): Refusal {
  return new Refusal(
    409,
    'already_paid',
    {
      ru: 'Вы уже начали эту оплату. Завершите или отмените её',
      en: 'You have already started this payment. Finish it or cancel it',
    },
    { paymentId },
  );
}

export function paymentIdTaken(): Refusal {
  return new Refusal(409, 'id_taken', {
    ru: 'Эта оплата уже создана с другими данными. Начните новую',
    en: 'This payment was already made with other details. Start a new one',
  });
}

export function totalChanged(sums: { subtotal: Kopecks; total: Kopecks }): Refusal {
  const total = formatRoubles(sums.total);
  return new Refusal(
    409,
    'total_changed',
    {
      ru: `Сумма изменилась: теперь к оплате ${total}. Мы ничего не списали`,
      en: `The total has changed to ${total}. Nothing was charged`,
    },
    sums,
  );
}

export function tooManyPoints(maxPoints: number): Refusal {
  return new Refusal(
    409,
    'too_many_points',
    {
      ru: `Столько баллов списать нельзя. Сейчас доступно: ${maxPoints}`,
      en: `That is too many points. Available now: ${maxPoints}`,
    },
    { maxPoints },
  );
}

export function chargeTooSmall(): Refusal {
  const minimum = formatRoubles(MINIMUM_CHARGE);
  return new Refusal(409, 'charge_too_small', {
    ru: `С карты нельзя списать меньше ${minimum}. Измените баллы или чаевые`,
    en: `A card cannot be charged less than ${minimum}. Change the points or the tip`,
  });
}

export function chargeTooLarge(): Refusal {
  const maximum = formatRoubles(MAXIMUM_CHARGE);
  return new Refusal(409, 'charge_too_large', {
    ru: `За один раз можно заплатить не больше ${maximum}`,
    en: `One payment cannot be more than ${maximum}`,
  });
}

export function methodUnavailable(): Refusal {
  return new Refusal(409, 'method_unavailable', {
    ru: 'Этот способ оплаты недоступен. Выберите другой',
    en: 'That way of paying is not available. Choose another',
  });
}

export function contactNeeded(): Refusal {
  return new Refusal(400, 'contact_needed', {
    ru: 'Укажите мобильный телефон или почту, чтобы получить чек',
    en: 'Give a mobile number or an e-mail address for the receipt',
  });
}

export function serviceUnavailable(): Refusal {
  return new Refusal(503, 'payments_unavailable', {
    ru: 'Платёжный сервис недоступен. Деньги не списаны, попробуйте ещё раз',
    en: 'The payment service is unavailable. Nothing was charged; try again',
  });
}
