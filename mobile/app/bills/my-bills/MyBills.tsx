import { useNavigation } from '@react-navigation/native';
import { billRoutes, type MyBill } from '@samobranka/core/contract/bills';
import { awaitsMoney, mayReview } from '@samobranka/core/rules/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardBones,
  PagedList,
  Row,
  Stack,
  Tap,
  Text,
  VenuePicture,
} from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { useMe } from '../../../src/hooks/useMe';
import { RatePrompt } from '../../reviews/RatePrompt';
import { BillBadge } from '../BillBadge';
import { PaidBar, Remainder } from '../BillProgress';
import { Receipts } from '../Receipts';

function MyBillCard({ bill, userId }: { bill: MyBill; userId: string }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { venue } = bill;
  const isUnpaid = awaitsMoney(bill.state);
  return (
    <Card variant={isUnpaid ? 'deep' : 'plain'}>
      <Tap onPress={() => navigation.navigate('Bill', { billId: bill.id })}>
        <Stack gap="s">
          <Row gap="m">
            <VenuePicture venue={venue} />
            <Stack gap="xxs" grow>
              <Text variant="subheading" lines={2}>
                {venue.name}
              </Text>
              <Text variant="caption" tabular>
                {format.day(bill.createdAt, venue.utcOffsetMinutes)} · {formatRoubles(bill.total)}
              </Text>
            </Stack>
            {!isUnpaid && <BillBadge bill={bill} />}
          </Row>
          {isUnpaid && (
            <>
              <PaidBar bill={bill} />
              <Row justify="space-between" wrap>
                <Remainder bill={bill} />
                <BillBadge bill={bill} />
              </Row>
            </>
          )}
        </Stack>
      </Tap>
      <Receipts bill={bill} userId={userId} />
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
      skeleton={<CardBones picture={52} />}
      empty={{
        illustration: 'receipt',
        title: t('bills.mine.empty'),
        text: t('bills.mine.emptyHint'),
        action: { label: t('bills.find.title'), onPress: () => navigation.navigate('PayBill') },
      }}
    />
  );
}
