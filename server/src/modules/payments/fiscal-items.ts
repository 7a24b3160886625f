import type { ReceiptLine } from '@samobranka/core/contract/payments';
import { sum, type Kopecks } from '@samobranka/core/rules/money';
import type { FiscalReceipt } from '../../gateways/payment-service';

type Item = FiscalReceipt['items'][number];

const MAX_ITEMS = 80;

/** A receipt has no discount field, so the lines share what the card pays, in proportion. */
function lowered(lines: ReceiptLine[], amount: Kopecks): ReceiptLine[] {
  const whole = BigInt(sum(lines.map((line) => line.amount)));
  let passed = 0n;
  let given = 0;
  return lines.map((line) => {
    passed += BigInt(line.amount);
    const share = Number((BigInt(amount) * passed) / whole) - given;
    given += share;
    return { ...line, amount: share };
  });
}

/** Where a line does not divide among its units, some of them cost a kopeck more. */
function toItems({ name, part, qty, amount }: ReceiptLine): Item[] {
  const description = part ? `${name}, ${part}` : name;
  const dearer = amount % qty;
  const unitPrice = (amount - dearer) / qty;
  return [
    { description, quantity: qty - dearer, unitPrice },
    { description, quantity: dearer, unitPrice: unitPrice + 1 },
  ];
}

function costOf(item: Item): Kopecks {
  return item.quantity * item.unitPrice;
}

/** Items that add up to the card charge exactly. Fiscal receipts are always in Russian. */
export function fiscalItems(payment: {
  lines: ReceiptLine[];
  amount: Kopecks;
  tip: Kopecks;
}): Item[] {
  const pricedLines = payment.lines.filter((line) => line.amount > 0);
  const dishes = lowered(pricedLines, payment.amount).flatMap(toItems).filter(costOf);
  const room = payment.tip > 0 ? MAX_ITEMS - 1 : MAX_ITEMS;
  const named = dishes.length > room ? dishes.slice(0, room - 1) : dishes;
  const rest = payment.amount - sum(named.map(costOf));
  return [
    ...named,
    { description: 'Прочие позиции', quantity: 1, unitPrice: rest },
    { description: 'Чаевые', quantity: 1, unitPrice: payment.tip },
  ].filter(costOf);
}
