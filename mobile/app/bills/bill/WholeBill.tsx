import { lineTitle } from '@samobranka/core/rules/line-status';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, MoneyRow, Scroll } from '../../../src/components';
import type { BodyProps } from './body';
import { Members } from './Members';
import { PayAction } from './PayAction';
import type { Seat } from './useBill';

export function PrintedLines({ bill }: Pick<Seat, 'bill'>): ReactElement[] {
  return bill.lines.map((line) => (
    <MoneyRow key={line.id} label={lineTitle(line)} amount={line.price * line.qty} />
  ));
}

export function WholeBill({ seat, onRefresh }: BodyProps): ReactElement {
  const { t } = useTranslation();
  const { settled, reserved, free } = seat.standing;
  return (
    <>
      <Scroll onRefresh={onRefresh}>
        <Card>
          <PrintedLines bill={seat.bill} />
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
