import type { Target } from '@samobranka/core/contract/checkout';
import { billPayable } from '../bills/bill-payable';
import type { Payable } from '../payments/payable';
import { preorderPayable } from '../preorders/preorder-payable';

export const payables: Record<Target['type'], Payable<Target>> = {
  bill: billPayable,
  preorder: preorderPayable,
};
