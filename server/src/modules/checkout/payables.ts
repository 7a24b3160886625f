import type { Target } from '@samobranka/core/contract/checkout';
import { billPayable } from '../bills/bill-payable';
import type { Payable } from '../payments/payable';

export const payables = { bill: billPayable } as Record<Target['type'], Payable<Target>>;
