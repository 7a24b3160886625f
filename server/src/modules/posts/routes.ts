import { postRoutes, staffPostRoutes } from '@samobranka/core/contract/posts';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { countOffers, listPrivileges, listPromotions } from './city-offers';
import { listFeed, listStaffPosts, listVenuePosts } from './list-posts';
import { editPost, publishPost, withdrawPost } from './write-post';

export const postEndpoints: Endpoint[] = [
  endpoint(postRoutes.ofVenue, (context, { params, query }) =>
    listVenuePosts(context, params.id, query),
  ),
  endpoint(postRoutes.feed, (context, { caller, query }) => listFeed(context, caller.id, query)),
  endpoint(postRoutes.promotions, (context, { caller, query }) =>
    listPromotions(context, query.city ?? caller.city, query),
  ),
  endpoint(postRoutes.privileges, (context, { caller, query }) =>
    listPrivileges(context, query.city ?? caller.city, query),
  ),
  endpoint(postRoutes.offerCounts, (context, { caller, query }) =>
    countOffers(context, query.city ?? caller.city),
  ),

  endpoint(staffPostRoutes.list, (context, { caller, query }) =>
    listStaffPosts(context, caller.venueId, query),
  ),
  endpoint(staffPostRoutes.publish, (context, { caller, body }) =>
    publishPost(context, caller.venueId, body),
  ),
  endpoint(staffPostRoutes.edit, (context, { caller, params, body }) =>
    editPost(context, caller.venueId, params.id, body),
  ),
  endpoint(staffPostRoutes.withdraw, (context, { caller, params }) =>
    withdrawPost(context, caller.venueId, params.id),
  ),
];
