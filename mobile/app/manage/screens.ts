import type { Screens } from '../navigation/params';
import type { ManageParams } from './params';

export const manageScreens: Partial<Screens<ManageParams>> = {};
