import type { Screens } from '../navigation/params';
import type { AccountParams } from './params';

export const accountScreens: Partial<Screens<AccountParams>> = {};
