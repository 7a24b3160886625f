import type { Language } from '@samobranka/core/contract/common';

const ru = {
  time: 'Дата и время',
  kind: 'Операция',
  subject: 'За что',
  price: 'По меню, ₽',
  pointsSpent: 'Баллами, ₽',
  atVenue: 'В заведении, ₽',
  inApp: 'В приложении, ₽',
  tip: 'Чаевые, ₽',
  payout: 'К выплате, ₽',
  pointsGiven: 'Начислено баллов',
  note: 'Примечание',
  id: 'Номер платежа',
  total: 'Итого',
  payment: 'Оплата',
  refund: 'Возврат',
  cash: 'Наличные',
  terminal: 'Терминал',
  table: 'Стол',
  order: 'Заказ №',
  tipFor: 'Чаевые',
  madeBy: 'Сотрудник',
  reason: 'Причина',
};

export type StatementWords = typeof ru;

const en: StatementWords = {
  time: 'Date and time',
  kind: 'Kind',
  subject: 'For',
  price: 'Menu price, ₽',
  pointsSpent: 'With points, ₽',
  atVenue: 'At the venue, ₽',
  inApp: 'In the app, ₽',
  tip: 'Tip, ₽',
  payout: 'Payout, ₽',
  pointsGiven: 'Points given',
  note: 'Note',
  id: 'Payment id',
  total: 'Total',
  payment: 'Payment',
  refund: 'Refund',
  cash: 'Cash',
  terminal: 'Terminal',
  table: 'Table',
  order: 'Order no.',
  tipFor: 'Tip for',
  madeBy: 'By',
  reason: 'Reason',
};

export const statementWords: Record<Language, StatementWords> = { ru, en };
