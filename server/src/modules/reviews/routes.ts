import { reviewRoutes, staffReviewRoutes } from '@samobranka/core/contract/reviews';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { hideAuthor, listHiddenAuthors, showAuthor } from './hidden-authors';
import { listStaffReviews, listVenueReviews, readReview } from './list-reviews';
import { reportReview } from './moderation';
import { readRating } from './rating';
import { replyToReview } from './reply-to-review';
import { editReview, writeReview } from './write-review';

export const reviewEndpoints: Endpoint[] = [
  endpoint(reviewRoutes.ofVenue, (context, { caller, params, query }) =>
    listVenueReviews(context, caller.id, params.id, query),
  ),
  endpoint(reviewRoutes.rating, (context, { params }) => readRating(context, params.id)),
  endpoint(reviewRoutes.write, (context, { caller, body }) => writeReview(context, caller, body)),
  endpoint(reviewRoutes.own, ({ db }, { caller, params }) =>
    readReview(db, { id: params.id, userId: caller.id }),
  ),
  endpoint(reviewRoutes.edit, (context, { caller, params, body }) =>
    editReview(context, caller, params.id, body),
  ),
  endpoint(reviewRoutes.report, (context, { caller, params, body }) =>
    reportReview(context, caller.id, params.id, body.reason),
  ),
  endpoint(reviewRoutes.hiddenAuthors, (context, { caller, query }) =>
    listHiddenAuthors(context, caller.id, query),
  ),
  endpoint(reviewRoutes.hideAuthor, (context, { caller, params }) =>
    hideAuthor(context, caller.id, params.id),
  ),
  endpoint(reviewRoutes.showAuthor, (context, { caller, params }) =>
    showAuthor(context, caller.id, params.id),
  ),

  endpoint(staffReviewRoutes.list, (context, { caller, query }) =>
    listStaffReviews(context, caller.venueId, query),
  ),
  endpoint(staffReviewRoutes.reply, (context, { caller, params, body }) =>
    replyToReview(context, caller.venueId, params.id, body.text),
  ),
  endpoint(staffReviewRoutes.removeReply, (context, { caller, params }) =>
    replyToReview(context, caller.venueId, params.id, null),
  ),
];
