import type { Screens } from '../navigation/params';
import type { ReviewParams } from './params';

export const reviewScreens: Partial<Screens<ReviewParams>> = {};
