import type { Screens } from '../navigation/params';
import type { OrderParams } from './params';

export const orderScreens: Partial<Screens<OrderParams>> = {};
