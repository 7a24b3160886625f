import { cityById, nearestCity } from '@samobranka/core/catalogue/cities';
import type { VenueCard } from '@samobranka/core/contract/venues';
import { distanceMetres, walkingMinutes, type Position } from '@samobranka/core/rules/distance';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../src/hooks/useFormat';
import { originIn } from '../useWhereabouts';

const LONGEST_WALK_MINUTES = 90;

interface WayThere {
  /** «350 м», or «350 м от центра» for a guest who is elsewhere. */
  distance: string;
  /** Null when it is too far to walk. */
  walk: string | null;
  fromCentre: boolean;
}

export function useWayThere(venue: VenueCard, position: Position | null | undefined): WayThere {
  const { t } = useTranslation();
  const format = useFormat();
  const city = cityById(venue.city) ?? nearestCity(venue);
  const origin = originIn(city, position);
  const fromCentre = origin === city.centre;
  const metres = distanceMetres(origin, venue);
  const distance = format.distance(metres);
  const minutes = walkingMinutes(metres);
  return {
    distance: fromCentre ? t('discovery.fromCentre', { distance }) : distance,
    walk: minutes <= LONGEST_WALK_MINUTES ? t('discovery.walk', { minutes }) : null,
    fromCentre,
  };
}
