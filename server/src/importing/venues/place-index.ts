import { distanceMetres, type Position } from '@samobranka/core/rules/distance';
import { nameKey, SAME_VENUE_METRES } from '@samobranka/core/rules/places';
import { gt } from 'drizzle-orm';
import type { Executor } from '../../db/connection';
import { formerPlaces } from '../../db/tables/management';
import { venues } from '../../db/tables/venues';

export interface Place extends Position {
  name: string;
}

interface Spot extends Position {
  venueId: string;
  nameKey: string;
}

// A cell is wider than `SAME_VENUE_METRES` even in the Arctic, so a match is at most one cell away.
const CELLS_A_DEGREE = 400;
const ROW = 360 * CELLS_A_DEGREE;
const AROUND = [-ROW, 0, ROW].flatMap((row) => [row - 1, row, row + 1]);
const LOADED_AT_ONCE = 5000;

function cellOf({ lat, lng }: Position): number {
  return Math.floor(lat * CELLS_A_DEGREE) * ROW + Math.floor(lng * CELLS_A_DEGREE);
}

/** The whole catalogue by name and position, small enough to match every row in memory. */
export class PlaceIndex {
  private readonly cells = new Map<number, Spot[]>();

  static async load(db: Executor): Promise<PlaceIndex> {
    const index = new PlaceIndex();
    for (const place of await db.select().from(formerPlaces)) index.add(place.venueId, place);
    let lastId: string | undefined;
    do {
      const page = await db
        .select({ id: venues.id, name: venues.name, lat: venues.lat, lng: venues.lng })
        .from(venues)
        .where(lastId ? gt(venues.id, lastId) : undefined)
        .orderBy(venues.id)
        .limit(LOADED_AT_ONCE);
      for (const venue of page) index.add(venue.id, venue);
      lastId = page.at(-1)?.id;
    } while (lastId);
    return index;
  }

  add(venueId: string, { name, lat, lng }: Place): void {
    const spot = { venueId, nameKey: nameKey(name), lat, lng };
    const cell = cellOf(spot);
    // `concat` makes an array of the exact size, where `push` would leave room for 16 more.
    this.cells.set(cell, (this.cells.get(cell) ?? []).concat(spot));
  }

  /** The ids of the venues that this place could be, nearest first. */
  find(place: Place): string[] {
    const [key, middle] = [nameKey(place.name), cellOf(place)];
    const isSame = (spot: Spot): boolean =>
      spot.nameKey === key && distanceMetres(spot, place) <= SAME_VENUE_METRES;
    return AROUND.flatMap((step) => this.cells.get(middle + step)?.filter(isSame) ?? [])
      .sort((a, b) => distanceMetres(a, place) - distanceMetres(b, place))
      .map((spot) => spot.venueId);
  }
}
