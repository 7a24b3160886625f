import { distanceMetres, type Position } from '@samobranka/core/rules/distance';
import { isSameVenue, type Place } from '@samobranka/core/rules/places';
import { sql } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { streamRows } from '../../db/stream-rows';
import { formerPlaces } from '../../db/tables/management';
import { venues } from '../../db/tables/venues';

interface Spot extends Place {
  venueId: string;
}

// A cell is wider than `SAME_VENUE_METRES` even in the Arctic, so a match is at most one cell away.
const CELLS_A_DEGREE = 400;
const ROW = 360 * CELLS_A_DEGREE;
const AROUND = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);

function cellOf({ lat, lng }: Position): number {
  return Math.floor(lat * CELLS_A_DEGREE) * ROW + Math.floor(lng * CELLS_A_DEGREE);
}

/** The whole catalogue by name and position, small enough to match every row in memory. */
export class PlaceIndex {
  private readonly cells = new Map<number, Spot[]>();

  static async load(db: Database): Promise<PlaceIndex> {
    const index = new PlaceIndex();
    for (const place of await db.select().from(formerPlaces)) index.add(place.venueId, place);
    const catalogue = sql`select id, name, lat, lng from ${venues}`;
    for await (const venue of streamRows<Place & { id: string }>(db, catalogue)) {
      index.add(venue.id, venue);
    }
    return index;
  }

  add(venueId: string, { name, lat, lng }: Place): void {
    const spot = { venueId, name, lat, lng };
    const cell = cellOf(spot);
    // `concat` makes an array of the exact size, where `push` would leave room for 16 more.
    this.cells.set(cell, (this.cells.get(cell) ?? []).concat(spot));
  }

  /** The ids of the venues that this place could be, nearest first. */
  find(place: Place): string[] {
    const centreCell = cellOf(place);
    const isSame = (spot: Spot): boolean => isSameVenue(spot, place);
    return AROUND.flatMap((step) => this.cells.get(centreCell + step)?.filter(isSame) ?? [])
      .sort((a, b) => distanceMetres(a, place) - distanceMetres(b, place))
      .map((spot) => spot.venueId);
  }
}
