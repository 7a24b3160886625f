import {
  STRANDS_VISITS,
  venueLimits,
  type StrandedVisits,
} from '@samobranka/core/contract/management';
import { Refusal } from '../../refusal';

export function strandsVisits(stranded: StrandedVisits): Refusal {
  return new Refusal(
    409,
    STRANDS_VISITS,
    {
      ru: 'На время, когда вы будете закрыты, уже есть брони или заказы',
      en: 'There are bookings or orders for a time when you would be closed',
    },
    stranded,
  );
}

export function tooManyPhotos(): Refusal {
  return new Refusal(409, 'too_many_photos', {
    ru: `Можно добавить до ${venueLimits.photos} фото. Удалите одно, чтобы освободить место`,
    en: `A venue has at most ${venueLimits.photos} photos. Remove one to make room`,
  });
}

export function awaitsManager(): Refusal {
  return new Refusal(409, 'awaits_manager', {
    ru: 'Заведение на паузе, пока у него нет управляющего. Обратитесь в поддержку Самобранки',
    en: 'The venue is paused until it has a manager. Please contact Samobranka support',
  });
}
