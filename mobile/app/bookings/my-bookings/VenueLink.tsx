import { useNavigation } from '@react-navigation/native';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row, Stack, Tap, Text, VenuePicture } from '../../../src/components';

/** A venue's picture and name, which open it. It takes the room left in a row. */
export function VenueLink({
  venue,
  caption,
}: {
  venue: VenueBrief;
  caption: string;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <Tap style={styles.link} onPress={() => navigation.navigate('Venue', { venueId: venue.id })}>
      <Row gap="m">
        <VenuePicture venue={venue} />
        <Stack gap="none" grow>
          <Text variant="subheading" lines={2}>
            {venue.name}
          </Text>
          {caption ? (
            <Text variant="caption" lines={2}>
              {caption}
            </Text>
          ) : null}
        </Stack>
      </Row>
    </Tap>
  );
}

const styles = StyleSheet.create({ link: { flex: 1 } });
