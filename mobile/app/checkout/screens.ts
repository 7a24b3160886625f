import type { Screens } from '../navigation/params';
import type { CheckoutParams } from './params';

export const checkoutScreens: Partial<Screens<CheckoutParams>> = {};
