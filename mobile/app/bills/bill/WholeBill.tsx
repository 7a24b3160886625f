import type { Bill } from '@samobranka/core/contract/bills';
import { lineTitle } from '@samobranka/core/rules/line-status';
import { totalOf } from '@samobranka/core/rules/money';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, MoneyRow, Scroll } from '../../../src/components';
import type { BodyProps } from './body';
import { Members } from './Members';
import { PayAction } from './PayAction';

export const PrintedLines = memo(function PrintedLines({
  lines,
}: Pick<Bill, 'lines'>): ReactElement[] {
  return lines.map((line) => (
    <MoneyRow key={line.id} label={lineTitle(line)} amount={totalOf([line])} />
  ));
});

export function WholeBill({ seat, onRefresh }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const { settled, reserved, free } = seat.standing;
  return (
    <>
      <Scroll onRefresh={onRefresh}>
        <Card>
          <PrintedLines lines={seat.bill.lines} />
          <Divider />
          {settled > 0 && (
            <MoneyRow tone="quiet" label={t('bills.alreadyPaid')} amount={-settled} />
          )}
          {reserved > 0 && (
            <MoneyRow tone="quiet" label={t('bills.note.reserved')} amount={-reserved} />
          )}
          <MoneyRow variant="heading" label={t('bills.toPay')} amount={free} />
        </Card>
        <Members seat={seat} />
      </Scroll>
      <PayAction seat={seat} scope="all" />
    </>
  );
}
