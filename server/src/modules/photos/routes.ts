import { photoRoutes } from '@samobranka/core/contract/photos';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { readPhoto } from './photo-store';

export const photoEndpoints: Endpoint[] = [
  endpoint(photoRoutes.read, async ({ db }, { params, reply }) => {
    const picture = await readPhoto(db, params.id, params.size);
    void reply.type('image/webp').header('cache-control', 'public, max-age=31536000, immutable');
    return picture;
  }),
];
