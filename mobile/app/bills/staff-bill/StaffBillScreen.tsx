import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { awaitsMoney, endingOf } from '@samobranka/core/rules/bills';
import { useQueryClient } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomBar,
  Card,
  IconButton,
  Loaded,
  Page,
  Scroll,
  Sheet,
  Text,
} from '../../../src/components';
import { loadedItems, useRead } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import type { ScreenProps } from '../../navigation/params';
import { BillBadge } from '../BillBadge';
import { BillProgress } from '../BillProgress';
import { BillSkeleton } from '../skeletons';
import { tableTitle } from '../wording';
import { CloseButton, SettleButton, VoidButton } from './buttons';
import { CodeAndQr } from './CodeAndQr';
import { GuestsCard } from './GuestsCard';
import { History } from './History';
import { LinesCard } from './LinesCard';
import { MoneyCard } from './MoneyCard';

export function StaffBillScreen({ route, navigation }: ScreenProps<'StaffBill'>): ReactElement {
  const { billId } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  // The board's cached copy renders immediately, and offline too.
  const placeholderData = loadedItems(useQueryClient(), staffBillRoutes.list).find(
    ({ id }) => id === billId,
  );
  const query = useRead(staffBillRoutes.get, { params: { id: billId } }, { placeholderData });
  const [showsHistory, setShowsHistory] = useState(false);
  const { data } = query;
  const leave = (): void => navigation.goBack();

  return (
    <Page
      title={data ? tableTitle(t, data.table) : t('bills.title')}
      subtitle={data && format.dayTime(data.createdAt, data.venue.utcOffsetMinutes)}
      header={data && <BillProgress bill={data} />}
      actions={
        data && (
          <>
            {!awaitsMoney(data.state) && <BillBadge bill={data} />}
            <IconButton
              icon="clock"
              label={t('bills.history.title')}
              onPress={() => setShowsHistory(true)}
            />
          </>
        )
      }
    >
      <Loaded query={query} skeleton={<BillSkeleton />}>
        {(bill) => (
          <>
            <Scroll onRefresh={query.refetch}>
              {awaitsMoney(bill.state) && (
                <Card>
                  <CodeAndQr bill={bill}>
                    {bill.code && <Text variant="caption">{t('bills.staff.showCode')}</Text>}
                  </CodeAndQr>
                </Card>
              )}
              <LinesCard bill={bill} />
              <GuestsCard bill={bill} />
              <MoneyCard bill={bill} />
              {endingOf(bill) === 'void' && <VoidButton bill={bill} onDone={leave} />}
            </Scroll>
            {bill.state !== 'closed' && (
              <BottomBar>
                {bill.state === 'paid' ? (
                  <CloseButton isMain bill={bill} onDone={leave} />
                ) : (
                  <SettleButton isMain bill={bill} />
                )}
              </BottomBar>
            )}
            <Sheet
              open={showsHistory}
              onClose={() => setShowsHistory(false)}
              title={t('bills.history.title')}
            >
              <History bill={bill} />
            </Sheet>
          </>
        )}
      </Loaded>
    </Page>
  );
}
