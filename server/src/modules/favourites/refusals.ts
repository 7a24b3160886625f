import { MAX_FAVOURITES } from '@samobranka/core/contract/favourites';
import { Refusal } from '../../refusal';

export function tooManyFavourites(): Refusal {
  return new Refusal(409, 'too_many_favourites', {
    ru: `В избранном уже ${MAX_FAVOURITES} мест. Уберите лишние, чтобы добавить новое`,
    en: `You already have ${MAX_FAVOURITES} favourites. Remove one to add another`,
  });
}
