import { streetAddress } from '@samobranka/core/catalogue/cities';
import { cuisineName } from '@samobranka/core/catalogue/cuisines';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Row, Stack, Surface, Tap, Text, type IconName } from '../../../src/components';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { dotted } from '../../../src/i18n/dotted';
import { makeStyles, type ColorRole } from '../../../src/theme';
import { usePosition } from '../usePosition';
import { RatedFacts } from '../venue-card/Facts';
import { useOpening } from '../venue-card/useOpening';
import { useWayThere } from '../venue-card/useWayThere';
import { HoursSheet } from './HoursSheet';

/** A longer name gets smaller type. */
const MAX_TITLE_LENGTH = 24;

function Line({
  icon,
  text,
  tone = 'quiet',
}: {
  icon: IconName;
  text: string;
  tone?: ColorRole;
}): ReactElement {
  return (
    <Row align="flex-start">
      <View style={useStyles().icon}>
        <Icon name={icon} size={14} tone={tone} />
      </View>
      <Text variant="caption" tone={tone}>
        {text}
      </Text>
    </Row>
  );
}

function Hours({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const opening = useOpening(venue);
  const [open, setOpen] = useState(false);
  if (!opening) return <Line icon="clock" text={t('discovery.hours.unknown')} />;
  return (
    <>
      <Tap
        accessibilityHint={t('discovery.hours.title')}
        onPress={() => setOpen(true)}
        style={styles.hours}
      >
        <Line
          icon="clock"
          text={opening.label}
          tone={opening.tone === 'good' ? 'quiet' : 'accent'}
        />
        <Icon name="chevron-down" size={14} tone="quiet" />
      </Tap>
      <HoursSheet schedule={venue} open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function VenueHeading({ venue }: { venue: VenueDetail }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const language = useLanguage();
  const { distance, walk } = useWayThere(venue, usePosition());
  const reviews = venue.ratingCount > 0 && t('reviews.count', { count: venue.ratingCount });
  return (
    <Surface kind="deep">
      <Stack gap="s" style={styles.block}>
        <Text variant={venue.name.length > MAX_TITLE_LENGTH ? 'headline' : 'title'} role="heading">
          {venue.name}
        </Text>
        <RatedFacts
          venue={venue}
          facts={[reviews, ...venue.cuisines.map((id) => cuisineName(id, language))]}
        />
        <Line icon="map-pin" text={dotted([streetAddress(venue), distance, walk])} />
        <Hours venue={venue} />
      </Stack>
    </Surface>
  );
}

const useStyles = makeStyles(({ colors, size, space }) => ({
  block: { paddingVertical: space.l, paddingHorizontal: space.side, backgroundColor: colors.deep },
  icon: { paddingTop: space.xxs },
  hours: {
    minHeight: size.touch,
    marginVertical: -space.m,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
  },
}));
