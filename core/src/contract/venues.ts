import { z } from 'zod';
import { cityById } from '../catalogue/cities';
import { cuisineByName, cuisineIds } from '../catalogue/cuisines';
import { partySizeInQuery } from './bookings';
import {
  calendarDate,
  idParams,
  defineQueryNumber,
  instant,
  kopecks,
  pageOf,
  pageQuery,
  text,
} from './common';
import { openingHours } from './hours';
import { defineRoutes } from './route';
import { photo, venueBrief } from './venue-brief';

export const cityId = text(1, 40).refine((value) => cityById(value) !== undefined, 'Unknown city');
export const cuisineId = z.enum(cuisineIds).meta({ id: 'CuisineId' });

export const MAX_SEARCH_LENGTH = 100;

/** A venue as lists show it. It holds enough to open the venue's screen without waiting. */
export const venueCard = venueBrief
  .extend({
    city: z.string(),
    lat: z.number(),
    lng: z.number(),
    timeZone: z.string(),
    phone: z.string().nullable(),
    hours: openingHours,
    closedDates: z.array(calendarDate),
    /** Zero until the first review. */
    ratingAvg: z.number(),
    ratingCount: z.int(),
    /** Without staff it is a listing, which cannot be booked, ordered from or paid. */
    hasStaff: z.boolean(),
    bookingsPaused: z.boolean(),
    acceptsPreorder: z.boolean(),
    preordersPaused: z.boolean(),
    prepMinutes: z.int(),
    loyaltyPartner: z.boolean(),
    bonusRatePct: z.number(),
    maxPointsPct: z.number(),
    hasPromotions: z.boolean(),
  })
  .meta({ id: 'VenueCard' });
export type VenueCard = z.output<typeof venueCard>;

const venueDetail = venueCard
  .extend({
    description: z.string(),
    averageBill: kopecks.nullable(),
    photos: z.array(photo),
    autoConfirm: z.boolean(),
  })
  .meta({ id: 'VenueDetail' });
export type VenueDetail = z.output<typeof venueDetail>;

const latitude = defineQueryNumber(z.number().min(-90).max(90));
const longitude = defineQueryNumber(z.number().min(-180).max(180));

const viewport = z.object({ south: latitude, west: longitude, north: latitude, east: longitude });
export type Viewport = z.output<typeof viewport>;

/** A switch that is false filters nothing. */
const venueFilters = z.object({
  /** By default the city nearest to the position or viewport, or else the caller's own. */
  city: cityId.optional(),
  q: text(0, MAX_SEARCH_LENGTH).optional(),
  cuisine: text(1, 40)
    .overwrite((name) => cuisineByName(name) ?? name)
    .optional(),
  openNow: z.stringbool().optional(),
  hasPromotions: z.stringbool().optional(),
  acceptsPreorder: z.stringbool().optional(),
  hasStaff: z.stringbool().optional(),
  /** Has a table at this time, for `partySize` guests or for one. */
  tableAt: instant.optional(),
  partySize: partySizeInQuery.optional(),
});
export type VenueFilters = z.output<typeof venueFilters>;

const venueListQuery = venueFilters.extend({
  ...pageQuery.shape,
  // With all four sides, the list covers this area instead of the city.
  ...viewport.partial().shape,
  /** Where distance is measured from; the city's centre without both. */
  lat: latitude.optional(),
  lng: longitude.optional(),
  sort: z.enum(['distance', 'rating']).default('distance'),
});
export type VenueListQuery = z.output<typeof venueListQuery>;

/** All the venues of one square of the map, at their mean position. */
const mapGroup = z.object({
  lat: z.number(),
  lng: z.number(),
  count: z.int(),
  bounds: z.object({ south: z.number(), west: z.number(), north: z.number(), east: z.number() }),
  /** Named when it is alone in its square. */
  venue: venueBrief.pick({ id: true, name: true, cuisines: true }).nullable(),
});
export type MapGroup = z.output<typeof mapGroup>;

export const venueRoutes = defineRoutes('venues', {
  list: {
    method: 'GET',
    path: '/venues',
    summary: "Search and filter a city's venues, nearest or best first",
    access: 'user',
    query: venueListQuery,
    reply: pageOf(venueCard),
  },
  map: {
    method: 'GET',
    path: '/venues/map',
    summary: 'Every venue of a viewport, grouped by the squares of a grid',
    access: 'user',
    query: venueFilters
      .extend(viewport.shape)
      .refine(({ south, north }) => south < north, { path: ['north'] })
      .refine(({ west, east }) => west < east, { path: ['east'] }),
    reply: pageOf(mapGroup),
  },
  detail: {
    method: 'GET',
    path: '/venues/:id',
    summary: 'One venue',
    access: 'user',
    params: idParams,
    reply: venueDetail,
  },
});
