import type { Bill } from '@samobranka/core/contract/bills';
import { awaitsMoney } from '@samobranka/core/rules/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Money, ProgressBar, Row, Stack, Text } from '../../src/components';

type BillBalance = Pick<Bill, 'state' | 'total' | 'unpaid' | 'reserved' | 'paidAt'>;

export function PaidBar({ bill }: { bill: BillBalance }): ReactElement {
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

const BalanceSummary = memo(function BalanceSummary(bill: BillBalance): ReactElement {
  const { t } = useTranslation();
  const isUnpaid = awaitsMoney(bill.state);
  const isVoided = !isUnpaid && bill.paidAt === null;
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
      {!isVoided && <PaidBar bill={bill} />}
    </Stack>
  );
});

/** Passes on only the balance fields, which a claim does not change. */
export function BillProgress({
  bill: { state, total, unpaid, reserved, paidAt },
}: {
  bill: Bill;
}): ReactElement {
  return (
    <BalanceSummary
      state={state}
      total={total}
      unpaid={unpaid}
      reserved={reserved}
      paidAt={paidAt}
    />
  );
}
