import type { Screens } from '../navigation/params';
import type { BillParams } from './params';

export const billScreens: Partial<Screens<BillParams>> = {};
