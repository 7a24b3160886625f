import { useNavigation } from '@react-navigation/native';
import { billRoutes, type MyBill } from '@samobranka/core/contract/bills';
import { awaitsMoney, mayReview } from '@samobranka/core/rules/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, CardBones, PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { useMe } from '../../../src/hooks/useMe';
import { dotted } from '../../../src/i18n/dotted';
import { RatePrompt } from '../../reviews/RatePrompt';
import { BillBadge } from '../BillBadge';
import { BillProgress } from '../BillProgress';
import { Receipts } from '../Receipts';
import { VisitHeading } from '../VisitHeading';
import { tableTitle } from '../wording';

function MyBillCard({ bill, userId }: { bill: MyBill; userId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const { venue } = bill;
  const isUnpaid = awaitsMoney(bill.state);
  const openBill = (): void => navigation.navigate('Bill', { billId: bill.id });
  return (
    <Card variant={isUnpaid ? 'deep' : 'plain'} gap={isUnpaid ? 'm' : 's'}>
      <VisitHeading
        venue={venue}
        caption={dotted([
          format.day(bill.createdAt, venue.utcOffsetMinutes),
          isUnpaid ? tableTitle(t, bill.table) : formatRoubles(bill.total),
        ])}
        badge={!isUnpaid && <BillBadge bill={bill} />}
        onPress={openBill}
      />
      {isUnpaid && <BillProgress bill={bill} />}
      <Receipts bill={bill} userId={userId} />
      {isUnpaid && <Button compact label={t('bills.mine.open')} onPress={openBill} />}
      {mayReview(bill, userId) && (
        <RatePrompt visitRef={`bill:${bill.id}`} venue={venue} review={bill.review} />
      )}
    </Card>
  );
}

export function MyBills(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const userId = useMe().data?.id ?? '';
  const bills = usePages(billRoutes.mine, {}, { keepOffline: true });
  return (
    <PagedList
      query={bills}
      row={(bill) => <MyBillCard bill={bill} userId={userId} />}
      skeleton={<CardBones count={3} picture={52} button />}
      empty={{
        illustration: 'receipt',
        title: t('bills.mine.empty'),
        text: t('bills.mine.emptyHint'),
        action: { label: t('bills.find.title'), onPress: () => navigation.navigate('PayBill') },
      }}
    />
  );
}
