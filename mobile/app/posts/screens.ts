import type { Screens } from '../navigation/params';
import type { PostParams } from './params';
import { PostEditorScreen } from './post-editor/PostEditorScreen';
import { PromotionsScreen } from './promotions/PromotionsScreen';

export const postScreens: Screens<PostParams> = {
  Promotions: PromotionsScreen,
  PostEditor: PostEditorScreen,
};
