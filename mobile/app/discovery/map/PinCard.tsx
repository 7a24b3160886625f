import type { Seating } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { Appear, Loaded } from '../../../src/components';
import { useVenue } from '../../../src/hooks/useVenue';
import { makeStyles } from '../../../src/theme';
import { usePosition } from '../usePosition';
import { VenueTile, VenueTileSkeleton } from '../venue-card/VenueTile';

interface PinCardProps {
  venueId: string;
  /** The table filter's value, passed on to the booking form. */
  seating?: Seating;
}

/** The selected pin's card. It shows at once when a list has already loaded the venue. */
export function PinCard({ venueId, seating }: PinCardProps): ReactElement {
  const styles = useStyles();
  const position = usePosition();
  const query = useVenue(venueId);
  return (
    <Appear style={styles.card}>
      <Loaded inline query={query} skeleton={<VenueTileSkeleton count={1} />}>
        {(venue) => <VenueTile venue={venue} position={position} wanted={seating} />}
      </Loaded>
    </Appear>
  );
}

const useStyles = makeStyles(({ colors, radius }) => ({
  card: {
    borderRadius: radius.card,
    backgroundColor: colors.card,
    boxShadow: `0 2px 12px ${colors.shadow}`,
  },
}));
