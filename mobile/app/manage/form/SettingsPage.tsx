import type { ManagedVenue } from '@samobranka/core/contract/management';
import type { ComponentType, ReactElement, ReactNode } from 'react';
import { Bone, Loaded, Page } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import { useTheme } from '../../../src/theme';
import { useManagedVenue } from '../useManagedVenue';

export interface VenueProps {
  venue: ManagedVenue;
}

interface SettingsPageProps {
  title: string;
  /** Rendered once the venue has loaded, so that a form can start from its values. */
  body: ComponentType<VenueProps>;
  skeleton?: ReactNode;
}

function FormSkeleton(): ReactElement {
  const { size } = useTheme();
  return (
    <>
      <Bone height={size.input} />
      <Bone height={size.input} />
      <Bone height={size.input} />
    </>
  );
}

export function SettingsPage(props: SettingsPageProps): ReactElement {
  const { title, body: Body, skeleton = <FormSkeleton /> } = props;
  const query = useManagedVenue();
  const venueName = useMe().data?.venue?.name;
  return (
    <Page title={title} subtitle={query.data?.name ?? venueName}>
      <Loaded query={query} skeleton={skeleton}>
        {(venue) => <Body venue={venue} />}
      </Loaded>
    </Page>
  );
}
