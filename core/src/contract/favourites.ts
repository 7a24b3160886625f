import { z } from 'zod';
import { id, instant, pageOf, pageQuery } from './common';
import { defineRoutes } from './route';
import { venueCard } from './venues';

export const MAX_FAVOURITES = 2000;

const params = z.object({ venueId: id });

export const favouriteRoutes = defineRoutes('favourites', {
  list: {
    method: 'GET',
    path: '/favourites',
    summary: 'Saved venues, the latest first',
    access: 'user',
    query: pageQuery,
    reply: pageOf(venueCard.extend({ venueId: id, userId: id, createdAt: instant })),
  },
  ids: {
    method: 'GET',
    path: '/favourites/ids',
    summary: 'The ids of all saved venues, to draw hearts by',
    access: 'user',
    reply: z.object({ venueIds: z.array(id) }),
  },
  save: {
    method: 'PUT',
    path: '/favourites/:venueId',
    summary: 'Save a venue and follow its news',
    access: 'user',
    params,
  },
  remove: {
    method: 'DELETE',
    path: '/favourites/:venueId',
    summary: 'Remove a venue from favourites',
    access: 'user',
    params,
  },
});
