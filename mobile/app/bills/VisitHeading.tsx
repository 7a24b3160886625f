import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import type { ReactElement, ReactNode } from 'react';
import { Row, Stack, Tap, Text, VenuePicture } from '../../src/components';

interface VisitHeadingProps {
  venue: VenueBrief;
  caption: string;
  /** Wraps below `caption` on a narrow screen instead of truncating the venue's name. */
  badge: ReactNode;
  onPress: () => void;
}

/** The first row of a bill's or an order's card in My visits. */
export function VisitHeading({ venue, caption, badge, onPress }: VisitHeadingProps): ReactElement {
  return (
    <Tap onPress={onPress}>
      <Row gap="m">
        <VenuePicture venue={venue} />
        <Stack gap="xxs" grow>
          <Text variant="subheading" lines={2}>
            {venue.name}
          </Text>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="caption">{caption}</Text>
            {badge}
          </Row>
        </Stack>
      </Row>
    </Tap>
  );
}
