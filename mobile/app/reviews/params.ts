export type ReviewParams = {
  Review: { visitRef: string; venueName: string; stars: number };
  OwnReview: { reviewId: string; venueName?: string };
  StaffReviews: undefined;
  HiddenAuthors: undefined;
};
