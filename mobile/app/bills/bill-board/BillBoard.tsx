import { useNavigation } from '@react-navigation/native';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { awaitsMoney } from '@samobranka/core/rules/bills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { BoardSkeleton } from '../skeletons';
import { BoardCard } from './BoardCard';

export function BillBoard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bills = usePages(staffBillRoutes.list, { query: { closed: false } }, { keepOffline: true });
  const newest = bills.data?.find(({ state }) => awaitsMoney(state));
  return (
    <>
      <PagedList
        query={bills}
        row={(bill) => (
          <BoardCard bill={bill} isCurrent={bill === newest || bill.state === 'partially_paid'} />
        )}
        skeleton={<BoardSkeleton />}
        empty={{
          illustration: 'receipt',
          title: t('bills.board.empty'),
          text: t('bills.board.emptyHint'),
        }}
      />
      <BottomAction
        icon="plus"
        label={t('bills.board.open')}
        onPress={() => navigation.navigate('BillLines')}
      />
    </>
  );
}
