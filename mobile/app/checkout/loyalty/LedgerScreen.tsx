import { loyaltyRoutes, type LoyaltyEntry } from '@samobranka/core/contract/loyalty';
import { groupDigits } from '@samobranka/core/rules/money';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardBones, ListRow, Page, PagedList, Text } from '../../../src/components';
import { loadedItems, usePages } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import type { ScreenProps } from '../../navigation/params';
import { BalanceCard } from './BalanceCard';

const ICONS = { earn: 'gift', spend: 'shopping-bag', refund: 'corner-up-left' } as const;

function EntryCard({ entry, onPress }: { entry: LoyaltyEntry; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { reason, delta, targetType } = entry;
  const gain = delta > 0;
  const refundKind = gain ? 'spentReturned' : 'earnedTaken';
  return (
    <Card onPress={onPress} padding="m">
      <ListRow
        icon={ICONS[reason]}
        title={t(`loyalty.entry.${reason === 'refund' ? refundKind : reason}`)}
        subtitle={t(`loyalty.cause.${reason === 'refund' ? reason : targetType}`)}
        trailing={
          <Text variant="subheading" tone={gain ? 'good' : 'text'} tabular>
            {gain ? '+' : '−'}
            {groupDigits(Math.abs(delta))}
          </Text>
        }
      />
    </Card>
  );
}

export function LedgerScreen({ route, navigation }: ScreenProps<'Ledger'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { venueId, venueName } = route.params;
  const balances = usePages(loyaltyRoutes.balances, { query: { venueId } });
  // The Loyalty tab's cached balance renders immediately, so the entries do not shift under it.
  const cachedBalances = loadedItems(useQueryClient(), loyaltyRoutes.balances);
  const balance = (balances.data ?? cachedBalances).find((item) => item.venueId === venueId);
  const openVenue = (): void => navigation.navigate('Venue', { venueId });
  const entries = usePages(loyaltyRoutes.entries, { params: { venueId } }, { keepOffline: true });
  return (
    <Page title={t('loyalty.history')} subtitle={venueName}>
      <PagedList
        query={entries}
        header={balance && <BalanceCard balance={balance} onPress={openVenue} />}
        sectionOf={(entry) => format.day(entry.createdAt, balance?.venue.utcOffsetMinutes)}
        row={(entry) => (
          <EntryCard
            entry={entry}
            onPress={() => navigation.navigate('Receipt', { paymentId: entry.paymentId })}
          />
        )}
        skeleton={<CardBones count={4} picture={24} />}
        empty={{
          illustration: 'coin',
          title: t('loyalty.empty'),
          text: t('loyalty.emptyHint'),
          action: { label: t('loyalty.openVenue'), onPress: openVenue },
        }}
      />
    </Page>
  );
}
