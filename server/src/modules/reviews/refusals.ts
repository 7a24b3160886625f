import type { Localized } from '@samobranka/core/contract/common';
import { REVIEW_EDIT_DAYS } from '@samobranka/core/rules/reviews';
import { Refusal } from '../../refusal';

const reasons = {
  visit_not_finished: {
    ru: 'Отзыв можно оставить после визита',
    en: 'You can leave a review after the visit',
  },
  own_venue: {
    ru: 'Сотрудники не оценивают своё заведение',
    en: 'Staff do not review their own venue',
  },
  already_reviewed: {
    ru: 'Вы уже оценили этот визит',
    en: 'You have already reviewed this visit',
  },
  too_late_to_edit: {
    ru: `Изменить отзыв можно в течение ${REVIEW_EDIT_DAYS} дней`,
    en: `A review can be edited for ${REVIEW_EDIT_DAYS} days`,
  },
  review_removed: {
    ru: 'Этот отзыв удалён модератором',
    en: 'This review was removed by a moderator',
  },
  own_review: { ru: 'Это ваш собственный отзыв', en: 'That is your own review' },
} satisfies Record<string, Localized>;

export function refuse(code: keyof typeof reasons): Refusal {
  return new Refusal(409, code, reasons[code]);
}
