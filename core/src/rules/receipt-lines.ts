import type { ReceiptLine } from '../contract/payments';
import { formatPart, lineTitle } from './line-status';
import { ROUBLE, type Kopecks } from './money';

/** `Морс × 2` for whole units, `Чайник сбитня, ⅓` for a part. */
export function formatReceiptLine(line: ReceiptLine): string {
  return line.part ? `${line.name}, ${formatPart(line.part)}` : lineTitle(line);
}

/** `adjustment` is a purchase's subtotal minus the sum of its lines. */
export function classifyAdjustment(adjustment: Kopecks): 'rounding' | 'alreadyPaid' | 'remainder' {
  if (Math.abs(adjustment) < ROUBLE) return 'rounding';
  return adjustment < 0 ? 'alreadyPaid' : 'remainder';
}
