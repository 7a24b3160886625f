import { useNavigation } from '@react-navigation/native';
import { streetAddress } from '@samobranka/core/catalogue/cities';
import { cuisineName } from '@samobranka/core/catalogue/cuisines';
import type { Seating } from '@samobranka/core/contract/bookings';
import type { VenueCard } from '@samobranka/core/contract/venues';
import type { Position } from '@samobranka/core/rules/distance';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Badge, Bone, Card, Row, Stack, Text, VenuePicture } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useLanguage } from '../../../src/hooks/useLanguage';
import { dotted } from '../../../src/i18n/dotted';
import { makeStyles, scaled } from '../../../src/theme';
import { HeartButton } from '../favourites/HeartButton';
import { RatedFacts } from './Facts';
import { useOpening } from './useOpening';
import { useWayThere } from './useWayThere';

const PICTURE = 92;
/** In a narrower window, at normal text size, the walking time would be truncated. */
const MIN_WIDTH_FOR_WALK = 360;

function Badges({ venue }: { venue: VenueCard }): ReactElement {
  const { t } = useTranslation();
  const percent = useFormat().percent(venue.bonusRatePct);
  const opening = useOpening(venue);
  const bonus = venue.loyaltyPartner && venue.bonusRatePct > 0 && t('discovery.bonus', { percent });
  const offer = venue.hasPromotions ? t('discovery.promotion') : bonus;
  return (
    <Row gap="xs" wrap>
      {opening && <Badge label={opening.short ?? opening.label} tone={opening.tone} />}
      {offer ? <Badge label={offer} tone="waiting" /> : null}
    </Row>
  );
}

interface VenueTileProps {
  venue: VenueCard;
  /** The guest's own. */
  position: Position | null | undefined;
  /** The table that the guest is looking for, carried on to the booking form. */
  wanted?: Seating;
}

export const VenueTile = memo(function VenueTile({ venue, position, wanted }: VenueTileProps) {
  const styles = useStyles();
  const navigation = useNavigation();
  const language = useLanguage();
  const { distance, walk, fromCentre } = useWayThere(venue, position);
  const { width, fontScale } = useWindowDimensions();
  const showWalk = !fromCentre && width / fontScale >= MIN_WIDTH_FOR_WALK;
  const about =
    dotted(venue.cuisines.map((id) => cuisineName(id, language))) || streetAddress(venue);

  return (
    <View>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate('Venue', { venueId: venue.id, wanted })}
      >
        <Row gap="m" align="flex-start">
          <VenuePicture venue={venue} size={PICTURE} />
          <Stack gap="xs" grow style={styles.words}>
            <Text variant="subheading" lines={2} style={styles.besideHeart}>
              {venue.name}
            </Text>
            {about ? (
              <Text variant="caption" lines={1}>
                {about}
              </Text>
            ) : null}
            <RatedFacts venue={venue} facts={[distance, showWalk && walk]} />
            <Badges venue={venue} />
          </Stack>
        </Row>
      </Card>
      <HeartButton venue={venue} style={styles.heart} />
    </View>
  );
});

export function VenueTileSkeleton({ count = 5 }: { count?: number }): ReactElement[] {
  const styles = useStyles();
  return Array.from({ length: count }, (_, index) => (
    <Card key={index} style={styles.card}>
      <Row gap="m">
        <Bone width={scaled(PICTURE)} height={scaled(PICTURE)} />
        <Stack gap="s" grow>
          <Bone width="60%" height={16} />
          <Bone width="45%" height={12} />
          <Bone width="80%" height={12} />
          <Row gap="xs">
            <Bone round width={68} height={22} />
            <Bone round width={56} height={22} />
          </Row>
        </Stack>
      </Row>
    </Card>
  ));
}

const useStyles = makeStyles(({ space }) => ({
  card: { padding: space.s + space.xxs },
  words: { paddingTop: space.xxs },
  besideHeart: { marginRight: space.xxl },
  heart: { position: 'absolute', top: space.xxs, right: 0 },
}));
