import type { VenueDetail } from '@samobranka/core/contract/venues';
import { formatRoubles, groupDigits } from '@samobranka/core/rules/money';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  Icon,
  ListRow,
  Notice,
  Row,
  RowGroup,
  Skeleton,
  Stack,
  Text,
} from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { dial } from '../../../src/services/hand-off';
import { makeStyles } from '../../../src/theme';
import { ReviewCard } from '../../reviews/ReviewCard';
import { ReviewSkeleton } from '../../reviews/ReviewText';
import type { VenueTabs } from './useVenueTabs';

function Points({ venue, balance }: { venue: VenueDetail; balance: number }): ReactElement | null {
  const { t } = useTranslation();
  const { percent } = useFormat();
  if (!venue.loyaltyPartner || (balance <= 0 && venue.bonusRatePct === 0)) return null;
  return (
    <Card>
      <Row gap="m">
        <Icon name="gift" size={22} tone="accent" />
        <Stack gap="none" grow>
          <Text variant="strong">
            {balance > 0
              ? t('discovery.venue.points', { count: balance, points: groupDigits(balance) })
              : t('discovery.venue.pointsBack', { percent: percent(venue.bonusRatePct) })}
          </Text>
          {venue.maxPointsPct > 0 && (
            <Text variant="caption">
              {t('discovery.venue.pointsCap', { percent: percent(venue.maxPointsPct) })}
            </Text>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

function About({ venue }: { venue: VenueDetail }): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { description, averageBill, phone } = venue;
  if (!description && !averageBill && !phone) return null;
  return (
    <RowGroup gap="xs">
      {description ? <Text style={styles.description}>{description}</Text> : null}
      {averageBill ? (
        <ListRow
          icon="credit-card"
          title={t('discovery.venue.averageBill')}
          value={formatRoubles(averageBill)}
        />
      ) : null}
      {phone ? (
        <ListRow icon="phone" title={formatPhone(phone)} onPress={() => dial(phone)} />
      ) : null}
    </RowGroup>
  );
}

/** What follows a venue's promotions on its first tab. */
export function Overview({ venue, tabs }: { venue: VenueDetail; tabs: VenueTabs }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const latestReview = tabs.reviews.data?.find(({ text }) => text !== '');
  // Promotion rows have their own bottom margin, but their skeleton and failure card do not.
  const needsTopMargin = tabs.promotions.isLoading ? venue.hasPromotions : !tabs.promotions.data;
  return (
    <Stack style={needsTopMargin && styles.topMargin}>
      {!venue.hasStaff && <Notice tone="neutral" text={t('discovery.venue.listing')} />}
      <Points venue={venue} balance={tabs.points} />
      {tabs.reviews.isLoading && venue.ratingCount > 0 && (
        <Skeleton>
          <ReviewSkeleton count={1} />
        </Skeleton>
      )}
      {latestReview && <ReviewCard review={latestReview} />}
      <About venue={venue} />
    </Stack>
  );
}

const useStyles = makeStyles(({ space }) => ({
  topMargin: { marginTop: space.m },
  description: { paddingVertical: space.s },
}));
