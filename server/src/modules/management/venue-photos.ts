import { venueLimits, type ManagedVenue } from '@samobranka/core/contract/management';
import type { DataContext } from '../../context';
import { found } from '../../refusal';
import { deletePhoto, storePhoto } from '../photos/photo-store';
import { preparePhoto } from '../photos/prepare-photo';
import { editVenue } from './managed-venue';
import { tooManyPhotos } from './refusals';

export async function addVenuePhoto(
  context: DataContext,
  venueId: string,
  upload: Buffer,
): Promise<ManagedVenue> {
  const prepared = await preparePhoto(upload);
  return editVenue(context, venueId, async (tx, { photos }) => {
    if (photos.length >= venueLimits.photos) throw tooManyPhotos();
    return { photos: [...photos, await storePhoto(tx, venueId, prepared)] };
  });
}

export function makeCover(
  context: DataContext,
  venueId: string,
  photoId: string,
): Promise<ManagedVenue> {
  return editVenue(context, venueId, async (_tx, { photos }) => {
    const cover = found(photos.find(({ id }) => id === photoId));
    return { photos: [cover, ...photos.filter((photo) => photo !== cover)] };
  });
}

export function removeVenuePhoto(
  context: DataContext,
  venueId: string,
  photoId: string,
): Promise<ManagedVenue> {
  return editVenue(context, venueId, async (tx, { photos }) => {
    const removed = found(photos.find(({ id }) => id === photoId));
    await deletePhoto(tx, removed.id);
    return { photos: photos.filter((photo) => photo !== removed) };
  });
}
