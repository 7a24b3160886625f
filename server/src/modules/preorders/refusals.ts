import type { Localized } from '@samobranka/core/contract/common';
import type { PreorderState } from '@samobranka/core/contract/preorders';
import { PICKUP_DAYS, type PickupFault } from '@samobranka/core/rules/preorders';
import { Refusal } from '../../refusal';

export function takesNoOrders(): Refusal {
  return new Refusal(409, 'takes_no_orders', {
    ru: 'Сейчас заведение не принимает предзаказы',
    en: 'The venue is not taking pre-orders now',
  });
}

export function notOnMenu(menuItemId: string): Refusal {
  const reason = {
    ru: 'Одного из блюд нет в меню этого заведения. Проверьте заказ',
    en: "One of the dishes is not on this venue's menu. Check your order",
  };
  return new Refusal(409, 'not_on_menu', reason, { menuItemId });
}

export function soldOut({ id, name }: { id: string; name: string }): Refusal {
  const reason = {
    ru: `Блюдо «${name}» закончилось`,
    en: `“${name}” has sold out`,
  };
  return new Refusal(409, 'sold_out', reason, { menuItemId: id });
}

export function noAlcohol({ id, name }: { id: string; name: string }): Refusal {
  const reason = {
    ru: `«${name}» можно заказать только в заведении: это алкоголь`,
    en: `“${name}” is alcohol, and can be ordered only at the venue`,
  };
  return new Refusal(409, 'alcohol', reason, { menuItemId: id });
}

const pickupReasons: Record<PickupFault, Localized> = {
  too_soon: {
    ru: 'К этому времени кухня не успеет. Выберите время попозже',
    en: 'The kitchen cannot make it by then. Choose a later time',
  },
  too_far: {
    ru: `Заказать можно не больше чем на ${PICKUP_DAYS} дней вперёд`,
    en: `You can order at most ${PICKUP_DAYS} days ahead`,
  },
  closed: {
    ru: 'В это время заведение закрыто. Выберите другое время',
    en: 'The venue is closed then. Choose another time',
  },
};

export function badPickup(fault: PickupFault): Refusal {
  return new Refusal(409, `pickup_${fault}`, pickupReasons[fault]);
}

const cancelled: Localized = { ru: 'Этот заказ уже отменён', en: 'This order has been cancelled' };

const standings: Record<PreorderState, Localized> = {
  pending_payment: { ru: 'Этот заказ ещё не оплачен', en: 'This order is not paid yet' },
  paid: { ru: 'Этот заказ ещё не готов', en: 'This order is not ready yet' },
  accepted: { ru: 'Этот заказ уже готовят', en: 'This order is already being prepared' },
  ready: { ru: 'Этот заказ уже готов', en: 'This order is already ready' },
  collected: { ru: 'Этот заказ уже выдан', en: 'This order has already been collected' },
  cancelled,
  refunded: cancelled,
};

export function wrongState(state: PreorderState): Refusal {
  return new Refusal(409, 'wrong_state', standings[state], { state });
}

export function noLongerPayable(state: PreorderState): Refusal {
  return standings[state] === cancelled
    ? new Refusal(409, 'order_cancelled', cancelled)
    : new Refusal(409, 'already_paid', {
        ru: 'Заказ уже оплачен',
        en: 'The order is already paid',
      });
}
