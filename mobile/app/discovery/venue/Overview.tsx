import type { VenueDetail } from '@samobranka/core/contract/venues';
import { formatRoubles, groupDigits } from '@samobranka/core/rules/money';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, ListRow, Notice, Row, Stack, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { dial } from '../../../src/services/hand-off';
import { ReviewCard } from '../../reviews/ReviewCard';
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

function About({
  venue: { description, averageBill, phone },
}: {
  venue: VenueDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!description && !averageBill && !phone) return null;
  return (
    <Card gap="xs">
      {description ? <Text>{description}</Text> : null}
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
    </Card>
  );
}

/** What follows a venue's promotions on its first tab. */
export function Overview({ venue, tabs }: { venue: VenueDetail; tabs: VenueTabs }): ReactElement {
  const { t } = useTranslation();
  const latest = tabs.reviews.data?.find(({ text }) => text !== '');
  return (
    <>
      {!venue.hasStaff && <Notice tone="neutral" text={t('discovery.venue.listing')} />}
      <Points venue={venue} balance={tabs.points} />
      {latest && <ReviewCard review={latest} />}
      <About venue={venue} />
    </>
  );
}
