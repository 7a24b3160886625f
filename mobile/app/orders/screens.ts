import type { Screens } from '../navigation/params';
import { CartScreen } from './cart/CartScreen';
import { MenuScreen } from './menu/MenuScreen';
import type { OrderParams } from './params';

export const orderScreens: Screens<OrderParams> = { Menu: MenuScreen, Cart: CartScreen };
