import type { Screens } from '../navigation/params';
import type { PostParams } from './params';

export const postScreens: Partial<Screens<PostParams>> = {};
