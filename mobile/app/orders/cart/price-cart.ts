import type { LoyaltyBalance } from '@samobranka/core/contract/loyalty';
import type { MenuItem } from '@samobranka/core/contract/menus';
import type { OrderLine } from '@samobranka/core/contract/preorders';
import { sum, totalOf, type Kopecks } from '@samobranka/core/rules/money';
import { mostPoints, pointsCap } from '@samobranka/core/rules/points';

export interface PricedLine extends OrderLine {
  /** Absent once the dish is off the menu. */
  dish?: MenuItem;
  orderable: boolean;
  /** The price when the dish went into the cart. */
  seenPrice: Kopecks;
}

interface PricedCart {
  lines: PricedLine[];
  unavailable: PricedLine[];
  /** These two leave out what is unavailable. */
  count: number;
  total: Kopecks;
}

export function dishCount(lines: readonly OrderLine[]): number {
  return sum(lines.map(({ qty }) => qty));
}

/** The cart as today's menu has it. */
export function priceCart(cart: readonly OrderLine[], menu: readonly MenuItem[]): PricedCart {
  const lines = cart.map((line): PricedLine => {
    const dish = menu.find(({ id }) => id === line.menuItemId);
    const { name, price } = dish ?? line;
    const orderable = dish !== undefined && dish.available && !dish.alcohol;
    return { ...line, name, price, dish, orderable, seenPrice: line.price };
  });
  const orderable = lines.filter((line) => line.orderable);
  return {
    lines,
    unavailable: lines.filter((line) => !line.orderable),
    count: dishCount(orderable),
    total: totalOf(orderable),
  };
}

/** Equals what Checkout's "Maximum" button enters when there is no tip. */
export function calculateApplicablePoints(subtotal: Kopecks, balance: LoyaltyBalance): number {
  if (!balance.loyaltyPartner) return 0;
  const maxPoints = Math.min(pointsCap(subtotal, balance.maxPointsPct), balance.spendable);
  return mostPoints({ subtotal, maxPoints }, 0);
}
