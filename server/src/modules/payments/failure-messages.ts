import type { Language, Localized } from '@samobranka/core/contract/common';
import type { EndReason } from './end-payment';
import { serviceUnavailable } from './refusals';

const ours: Record<EndReason, Localized> = {
  abandoned: { ru: 'Вы отменили оплату', en: 'You cancelled the payment' },
  expired: { ru: 'Время на оплату вышло', en: 'The time to pay ran out' },
  ended_by_staff: { ru: 'Сотрудник заведения отменил оплату', en: 'Staff ended the payment' },
  order_cancelled: { ru: 'Заказ отменён', en: 'The order was cancelled' },
  service_unavailable: serviceUnavailable().reason,
};

const generalDecline: Localized = {
  ru: 'Банк отклонил оплату. Попробуйте ещё раз или выберите другую карту',
  en: 'The bank declined the payment. Try again or use another card',
};

const theServices: Record<string, Localized> = {
  insufficient_funds: {
    ru: 'На карте не хватает денег',
    en: 'There is not enough money on the card',
  },
  card_expired: { ru: 'Срок действия карты истёк', en: 'The card has expired' },
  invalid_card_number: { ru: 'В номере карты ошибка', en: 'The card number is wrong' },
  invalid_csc: { ru: 'Код с обратной стороны карты не подошёл', en: 'The security code is wrong' },
  '3d_secure_failed': {
    ru: 'Не удалось подтвердить оплату кодом из банка',
    en: "The bank's confirmation did not go through",
  },
  call_issuer: {
    ru: 'Банк отклонил оплату. Позвоните в банк, чтобы узнать причину',
    en: 'The bank declined the payment and asks you to call',
  },
  issuer_unavailable: {
    ru: 'Банк не отвечает. Попробуйте позже или выберите другую карту',
    en: 'The bank is not answering. Try later or use another card',
  },
  country_forbidden: {
    ru: 'Подойдёт только карта российского банка',
    en: 'Only cards issued in Russia are accepted',
  },
  fraud_suspected: {
    ru: 'Банк остановил оплату ради безопасности. Выберите другую карту',
    en: 'The bank stopped the payment for safety. Use another card',
  },
  payment_method_limit_exceeded: {
    ru: 'Лимит по карте исчерпан',
    en: "The card's limit has been reached",
  },
  expired_on_confirmation: ours.expired,
};

const messages = new Map(Object.entries({ ...theServices, ...ours }));

export function failureMessage(reason: string, language: Language): string {
  return (messages.get(reason) ?? generalDecline)[language];
}
