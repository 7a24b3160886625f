import type { ManagedVenue } from '@samobranka/core/contract/management';
import type { ComponentType, ReactElement } from 'react';
import { CardBones, Loaded, Page } from '../../../src/components';
import { useManagedVenue } from '../useManagedVenue';

export interface VenueProps {
  venue: ManagedVenue;
}

interface SettingsPageProps {
  title: string;
  /** Drawn once the venue has loaded, so that a form can start from its values. */
  body: ComponentType<VenueProps>;
}

export function SettingsPage({ title, body: Body }: SettingsPageProps): ReactElement {
  const venue = useManagedVenue();
  return (
    <Page title={title} subtitle={venue.data?.name}>
      <Loaded query={venue} skeleton={<CardBones count={3} lines={2} />}>
        {(loaded) => <Body venue={loaded} />}
      </Loaded>
    </Page>
  );
}
