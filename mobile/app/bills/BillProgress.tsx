import type { Bill } from '@samobranka/core/contract/bills';
import { awaitsMoney } from '@samobranka/core/rules/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, ProgressBar, Row, Stack, Text } from '../../src/components';

export function PaidBar({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const { total, unpaid, reserved } = bill;
  return (
    <ProgressBar label={t('bills.paid')} value={1 - unpaid / total} pending={reserved / total} />
  );
}

export function Remainder({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tabular>
      {t('bills.remainder', {
        unpaid: formatRoubles(bill.unpaid),
        total: formatRoubles(bill.total),
      })}
    </Text>
  );
}

/** What is left to pay, for the green header. */
export function BillProgress({ bill }: { bill: Bill }): ReactElement {
  const { t } = useTranslation();
  const isUnpaid = awaitsMoney(bill.state);
  return (
    <Stack gap="s">
      <Stack gap="none" accessible aria-live="polite">
        <Text variant="caption">{t(isUnpaid ? 'bills.leftToPay' : 'bills.total')}</Text>
        <Row justify="space-between" align="baseline" wrap>
          <Money variant="title" amount={isUnpaid ? bill.unpaid : bill.total} />
          {isUnpaid && (
            <Text variant="caption" tabular>
              {t('bills.outOf', { total: formatRoubles(bill.total) })}
            </Text>
          )}
        </Row>
      </Stack>
      <PaidBar bill={bill} />
    </Stack>
  );
}
