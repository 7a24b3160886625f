import type { Photo, PhotoSize } from '@samobranka/core/contract/venue-brief';
import { eq } from 'drizzle-orm';
import { only, type Executor } from '../../db/connection';
import { photos } from '../../db/tables/photos';
import { found } from '../../refusal';
import type { PreparedPhoto } from './prepare-photo';

/** The caller keeps the result in its own row, in the same transaction. */
export async function storePhoto(
  db: Executor,
  venueId: string,
  { small, large, placeholder }: PreparedPhoto,
): Promise<Photo> {
  const { id } = only(
    await db.insert(photos).values({ venueId, small, large }).returning({ id: photos.id }),
  );
  return { id, placeholder };
}

export async function readPhoto(db: Executor, photoId: string, size: PhotoSize): Promise<Buffer> {
  const [photo] = await db
    .select({ bytes: photos[size] })
    .from(photos)
    .where(eq(photos.id, photoId));
  return found(photo).bytes;
}

export async function deletePhoto(db: Executor, photoId: string): Promise<void> {
  await db.delete(photos).where(eq(photos.id, photoId));
}
