import { z } from 'zod';
import { readPhone } from '../rules/phone';
import { calendarDate, id, idParams, instant, text } from './common';
import { openingHours } from './hours';
import { defineRoutes } from './route';
import { photo } from './venue-brief';
import { cuisineId } from './venues';

export const venueLimits = {
  nameLength: 120,
  addressLength: 250,
  descriptionLength: 1000,
  cuisines: 8,
  photos: 10,
  closedDates: 120,
  /** 100,000 roubles. */
  averageBill: 10_000_000,
  seats: 2000,
  visitMinutes: { min: 30, max: 480 },
  prepMinutes: { min: 0, max: 1440 },
} as const;

/** The payment service's codes for fiscal receipts, and the rate that each stands for. */
export const vatRates: ReadonlyMap<number, string | null> = new Map([
  [1, null],
  [2, '0%'],
  [7, '5%'],
  [8, '7%'],
  [3, '10%'],
  [4, '20%'],
  [11, '22%'],
  [9, '5/105'],
  [10, '7/107'],
  [5, '10/110'],
  [6, '20/120'],
  [12, '22/122'],
]);

const percent = z.number().min(0).max(100).multipleOf(0.01);
const minutes = ({ min, max }: { min: number; max: number }): z.ZodInt => z.int().min(min).max(max);

/** All that a venue may say of itself. The app's forms and the import check against it too. */
export const venueFields = z.object({
  name: text(1, venueLimits.nameLength),
  address: text(0, venueLimits.addressLength),
  lat: z.number().min(-85).max(85),
  lng: z.number().min(-180).max(180),
  description: text(0, venueLimits.descriptionLength),
  phone: text(0, 32)
    .refine((typed) => typed === '' || readPhone(typed) !== null)
    .nullable()
    .overwrite((typed) => readPhone(typed ?? '')),
  cuisines: z
    .array(cuisineId)
    .max(venueLimits.cuisines)
    .overwrite((cuisines) => [...new Set(cuisines)]),
  averageBill: z.int().min(1).max(venueLimits.averageBill).nullable(),
  hours: openingHours,
  closedDates: z
    .array(calendarDate.startsWith('2'))
    .max(venueLimits.closedDates)
    .overwrite((dates) => [...new Set(dates)].sort()),
  bookingsPaused: z.boolean(),
  /** Null when the venue does not count its seats. */
  seats: z.int().min(1).max(venueLimits.seats).nullable(),
  visitMinutes: minutes(venueLimits.visitMinutes),
  autoConfirm: z.boolean(),
  acceptsPreorder: z.boolean(),
  preordersPaused: z.boolean(),
  prepMinutes: minutes(venueLimits.prepMinutes),
  loyaltyPartner: z.boolean(),
  bonusRatePct: percent,
  maxPointsPct: percent,
  vatCode: z.int().min(1).max(vatRates.size),
});

const venueChanges = venueFields.partial();
export type VenueChanges = z.output<typeof venueChanges>;

const pauses = venueChanges.pick({ bookingsPaused: true, preordersPaused: true });

const managedVenue = venueFields
  .extend({
    id,
    city: z.string(),
    phone: z.string().nullable(),
    utcOffsetMinutes: z.int(),
    photos: z.array(photo),
    hasMenu: z.boolean(),
  })
  .meta({ id: 'ManagedVenue' });
export type ManagedVenue = z.output<typeof managedVenue>;

export const STRANDS_VISITS = 'strands_visits';

/** The details of that refusal: how many visits the new hours leave out, and the first of them. */
export const strandedVisits = z.object({
  count: z.int(),
  visits: z.array(
    z.discriminatedUnion('kind', [
      z.object({
        kind: z.literal('booking'),
        id,
        at: instant,
        name: z.string(),
        partySize: z.int(),
      }),
      z.object({ kind: z.literal('preorder'), id, at: instant, name: z.string(), number: z.int() }),
    ]),
  ),
});
export type StrandedVisits = z.output<typeof strandedVisits>;

export const managementRoutes = defineRoutes('management', {
  venue: {
    method: 'GET',
    path: '/staff/venue',
    summary: "My venue's settings",
    access: 'staff',
    reply: managedVenue,
  },
  change: {
    method: 'PATCH',
    path: '/staff/venue',
    summary:
      'Change settings; hours that strand visits are refused with the list, unless confirmed',
    access: 'manager',
    body: venueChanges.extend({ confirmStranded: z.boolean().optional() }),
    reply: managedVenue,
  },
  pause: {
    method: 'PATCH',
    path: '/staff/venue/pauses',
    summary: 'Pause or resume new bookings or pre-orders',
    access: 'staff',
    body: pauses,
    reply: managedVenue,
  },
  addPhoto: {
    method: 'POST',
    path: '/staff/venue/photos',
    summary: 'Add a JPEG, PNG or WebP photo',
    access: 'manager',
    upload: true,
    reply: managedVenue,
  },
  makeCover: {
    method: 'POST',
    path: '/staff/venue/photos/:id/cover',
    summary: 'Put a photo first',
    access: 'manager',
    params: idParams,
    reply: managedVenue,
  },
  removePhoto: {
    method: 'DELETE',
    path: '/staff/venue/photos/:id',
    summary: 'Remove a photo',
    access: 'manager',
    params: idParams,
    reply: managedVenue,
  },
});
