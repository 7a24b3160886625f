import { z } from 'zod';
import { id } from './common';

/** `placeholder` is shown, blurred, while the picture loads. */
export const photo = z.object({ id, placeholder: z.string() }).meta({ id: 'Photo' });
export type Photo = z.output<typeof photo>;

export type PhotoSize = 'small' | 'large';

export function photoPath(photoId: string, size: PhotoSize): string {
  return `/photos/${photoId}/${size}`;
}

/** Enough to name and picture a venue, and to show its time, beside a visit or a post. */
export const venueBrief = z
  .object({
    id,
    name: z.string(),
    address: z.string(),
    cuisines: z.array(z.string()),
    cover: photo.nullable(),
    utcOffsetMinutes: z.int(),
  })
  .meta({ id: 'VenueBrief' });
export type VenueBrief = z.output<typeof venueBrief>;
