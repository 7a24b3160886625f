import type { Endpoint } from './http/endpoint';
import { accountEndpoints } from './modules/accounts/routes';
import { billEndpoints } from './modules/bills/routes';
import { bookingEndpoints } from './modules/bookings/routes';
import { checkoutEndpoints } from './modules/checkout/routes';
import { erasureEndpoints } from './modules/erasure/routes';
import { favouriteEndpoints } from './modules/favourites/routes';
import { healthEndpoints } from './modules/health/routes';
import { inboxEndpoints } from './modules/inbox/routes';
import { loyaltyEndpoints } from './modules/loyalty/routes';
import { managementEndpoints } from './modules/management/routes';
import { menuEndpoints } from './modules/menus/routes';
import { photoEndpoints } from './modules/photos/routes';
import { postEndpoints } from './modules/posts/routes';
import { preorderEndpoints } from './modules/preorders/routes';
import { reportEndpoints } from './modules/reports/routes';
import { reviewEndpoints } from './modules/reviews/routes';
import { teamEndpoints } from './modules/team/routes';
import { tillEndpoints } from './modules/tills/routes';
import { venueEndpoints } from './modules/venues/routes';
import { visitorEndpoints } from './modules/visitors/routes';

/** The whole API. */
export const endpoints: Endpoint[] = [
  healthEndpoints,
  accountEndpoints,
  venueEndpoints,
  photoEndpoints,
  inboxEndpoints,
  menuEndpoints,
  postEndpoints,
  favouriteEndpoints,
  loyaltyEndpoints,
  teamEndpoints,
  bookingEndpoints,
  preorderEndpoints,
  billEndpoints,
  tillEndpoints,
  checkoutEndpoints,
  visitorEndpoints,
  reviewEndpoints,
  managementEndpoints,
  reportEndpoints,
  erasureEndpoints,
].flat();
