import type { Screens } from '../navigation/params';
import { HiddenAuthorsScreen } from './hidden-authors/HiddenAuthorsScreen';
import type { ReviewParams } from './params';
import { OwnReviewScreen } from './review/OwnReviewScreen';
import { ReviewScreen } from './review/ReviewScreen';
import { StaffReviewsScreen } from './staff-reviews/StaffReviewsScreen';

export const reviewScreens: Screens<ReviewParams> = {
  Review: ReviewScreen,
  OwnReview: OwnReviewScreen,
  StaffReviews: StaffReviewsScreen,
  HiddenAuthors: HiddenAuthorsScreen,
};
