import { z } from 'zod';
import { id } from './common';
import { defineRoutes } from './route';

export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;

export const photoRoutes = defineRoutes('venues', {
  read: {
    method: 'GET',
    path: '/photos/:id/:size',
    summary: 'A photo of a venue or a dish, as WebP',
    access: 'public',
    params: z.object({ id, size: z.enum(['small', 'large']) }),
  },
});
