import { useNavigation } from '@react-navigation/native';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import type { ReactElement, ReactNode } from 'react';
import { Row, Stack, Tap, Text, VenuePicture } from '../../../src/components';

interface VenueLinkProps {
  venue: VenueBrief;
  caption: string;
  /** Stands beside the caption, or under it when the two do not fit. */
  badge?: ReactNode;
}

/** A venue's picture and name, which open it. */
export function VenueLink({ venue, caption, badge }: VenueLinkProps): ReactElement {
  const navigation = useNavigation();
  return (
    <Tap onPress={() => navigation.navigate('Venue', { venueId: venue.id })}>
      <Row gap="m">
        <VenuePicture venue={venue} />
        <Stack gap="none" grow>
          <Text variant="subheading" lines={2}>
            {venue.name}
          </Text>
          <Row gap="xs" justify="space-between" wrap>
            {caption ? (
              <Text variant="caption" lines={2}>
                {caption}
              </Text>
            ) : null}
            {badge}
          </Row>
        </Stack>
      </Row>
    </Tap>
  );
}
