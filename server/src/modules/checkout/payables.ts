import type { Target } from '@samobranka/core/contract/checkout';
import type { Payable } from '../payments/payable';

export const payables = {} as Record<Target['type'], Payable<Target>>;
