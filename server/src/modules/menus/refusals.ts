import { MAX_DISHES } from '@samobranka/core/contract/menus';
import { Refusal } from '../../refusal';

export function menuFull(): Refusal {
  return new Refusal(409, 'menu_full', {
    ru: `В меню помещается до ${MAX_DISHES} блюд`,
    en: `A menu holds at most ${MAX_DISHES} dishes`,
  });
}
