import { useNavigation } from '@react-navigation/native';
import type { VisitKind, VisitReview } from '@samobranka/core/contract/reviews';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider, Icon, ListRow, Row, StarPicker, Stars, Text } from '../../src/components';
import { useMe } from '../../src/hooks/useMe';
import { makeStyles } from '../../src/theme';

interface RatePromptProps {
  visitRef: `${VisitKind}:${string}`;
  venue: { id: string; name: string };
  review: VisitReview;
}

/** The foot of a finished visit's card: five stars to tap, or the way to the review given. */
export function RatePrompt({ visitRef, venue, review }: RatePromptProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const worksThere = useMe().data?.venueId === venue.id;
  const venueName = venue.name;
  if (worksThere) return null;

  return (
    <>
      <Divider />
      {review ? (
        <ListRow
          title={t('reviews.yours')}
          trailing={
            <Row gap="xs">
              <Stars value={review.stars} size={18} />
              <Icon name="chevron-right" tone="quiet" />
            </Row>
          }
          onPress={() => navigation.navigate('OwnReview', { reviewId: review.id, venueName })}
        />
      ) : (
        <Row gap="none" justify="space-between" wrap style={styles.prompt}>
          <Text variant="action">{t('reviews.rate')}</Text>
          <StarPicker
            value={0}
            onChange={(stars) => navigation.navigate('Review', { visitRef, venueName, stars })}
          />
        </Row>
      )}
    </>
  );
}

// The last star, not its larger touch area, lines up with the card's edge.
const useStyles = makeStyles(({ space }) => ({ prompt: { marginRight: -space.s } }));
