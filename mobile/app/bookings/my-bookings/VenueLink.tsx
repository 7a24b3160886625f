import { useNavigation } from '@react-navigation/native';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import type { ReactElement, ReactNode } from 'react';
import { VisitHeading } from '../../bills/VisitHeading';

interface VenueLinkProps {
  venue: VenueBrief;
  caption: string;
  badge?: ReactNode;
}

/** A venue's picture and name, which open it. */
export function VenueLink({ venue, caption, badge }: VenueLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <VisitHeading
      venue={venue}
      caption={caption}
      badge={badge}
      onPress={() => navigation.navigate('Venue', { venueId: venue.id })}
    />
  );
}
