import { account } from './account';
import { bills } from './bills';
import { bookings } from './bookings';
import { checkout } from './checkout';
import { common } from './common';
import { discovery } from './discovery';
import { inbox } from './inbox';
import { loyalty } from './loyalty';
import { manage } from './manage';
import { menu } from './menu';
import { network } from './network';
import { orders } from './orders';
import { posts } from './posts';
import { reports } from './reports';
import { reviews } from './reviews';
import { team } from './team';
import { tills } from './tills';

export const en = {
  account,
  bills,
  bookings,
  checkout,
  common,
  discovery,
  inbox,
  loyalty,
  manage,
  menu,
  network,
  orders,
  posts,
  reports,
  reviews,
  team,
  tills,
};
