import { z } from 'zod';

const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);

/**
 * `day` is the ISO weekday on which the interval opens. A close before the open is on the next
 * day, and equal times mean 24 hours.
 */
export const openingInterval = z.object({
  day: z.int().min(1).max(7),
  open: clockTime,
  close: clockTime,
});
export type OpeningInterval = z.output<typeof openingInterval>;

/** Null when the hours are unknown, which is neither open nor closed. */
export const openingHours = z
  .array(openingInterval)
  .max(42)
  .nullable()
  .meta({ id: 'OpeningHours' });
export type OpeningHours = z.output<typeof openingHours>;
