import { useNavigation } from '@react-navigation/native';
import type { Bill } from '@samobranka/core/contract/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../src/components';

/** A row for each of the guest's payments. `amount` excludes the tip and includes spent points. */
export function Receipts({ bill, userId }: { bill: Bill; userId: string }): ReactElement[] {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return bill.contributions
    .filter(
      (money) => money.userId === userId && money.method === 'online' && money.state === 'paid',
    )
    .map(({ id, amount }) => (
      <ListRow
        key={id}
        icon="file-text"
        title={t('bills.receipt')}
        subtitle={t('bills.receiptAmount', { amount: formatRoubles(amount) })}
        onPress={() => navigation.navigate('Receipt', { paymentId: id })}
      />
    ));
}
