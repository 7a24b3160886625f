import type { VenueDetail } from '@samobranka/core/contract/venues';
import type { ReactElement, ReactNode } from 'react';
import { Loaded, Page } from '../../../src/components';
import { useVenue } from '../../../src/hooks/useVenue';
import { DayAndPartySkeleton } from './DayAndParty';
import { DayPartGridSkeleton } from './DayPartGrid';

interface VenueFormPageProps {
  title: string;
  venueId: string;
  children: (venue: VenueDetail) => ReactNode;
}

/** The frame of a form that needs the venue's hours before it can offer a day. */
export function VenueFormPage({ title, venueId, children }: VenueFormPageProps): ReactElement {
  const venue = useVenue(venueId);
  const bones = (
    <>
      <DayAndPartySkeleton />
      <DayPartGridSkeleton />
    </>
  );
  return (
    <Page title={title} subtitle={venue.data?.name}>
      <Loaded query={venue} skeleton={bones}>
        {children}
      </Loaded>
    </Page>
  );
}
