import {
  staffBillRoutes,
  type StaffBill,
  type StaffContribution,
} from '@samobranka/core/contract/staff-bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Card,
  ListRow,
  Money,
  MoneyRow,
  SectionTitle,
  useConfirm,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';
import { memberName } from '../wording';

const ICONS = { online: 'smartphone', cash: 'pocket', terminal: 'credit-card' } as const;

interface ContributionProps {
  bill: StaffBill;
  money: StaffContribution;
}

function ContributionRow({ bill, money }: ContributionProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const what = t(
    money.state === 'reserved' ? 'bills.note.reserved' : `bills.method.${money.method}`,
  );
  const details = [
    format.ago(money.createdAt, bill.venue.utcOffsetMinutes),
    money.madeByName,
    money.tip > 0 && t('bills.board.tips', { amount: formatRoubles(money.tip) }),
  ];
  return (
    <ListRow
      icon={money.state === 'reserved' ? 'loader' : ICONS[money.method]}
      title={money.userId ? `${what} · ${memberName(t, bill, money.userId)}` : what}
      subtitle={dotted(details)}
      trailing={<Money amount={money.amount} />}
    />
  );
}

function ReverseButton({ bill: { id }, money }: ContributionProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const end = useWrite(staffBillRoutes.endPayment);
  const undo = useWrite(staffBillRoutes.undoSettlement, { refreshes: ['reports'] });
  const isOnline = money.method === 'online';
  const { label, ...question } = t(isOnline ? 'bills.staff.endPayment' : 'bills.staff.undo', {
    returnObjects: true,
  });

  async function reverse(): Promise<void> {
    if (!(await confirm({ ...question, danger: true }))) return;
    if (isOnline) end.mutate({ params: { id, paymentId: money.id } });
    else undo.mutate({ params: { id, settlementId: money.id } });
  }
  return (
    <Button
      variant="secondary"
      compact
      needsNetwork
      label={label}
      loading={end.isPending || undo.isPending}
      onPress={reverse}
    />
  );
}

export function MoneyCard({ bill }: { bill: StaffBill }): ReactElement | null {
  const { t } = useTranslation();
  if (bill.contributions.length === 0) return null;
  return (
    <Card>
      <SectionTitle title={t('bills.staff.money')} />
      {bill.contributions.map((money) => (
        <Fragment key={money.id}>
          <ContributionRow bill={bill} money={money} />
          {money.reversible && <ReverseButton bill={bill} money={money} />}
        </Fragment>
      ))}
      {bill.writtenOff > 0 && (
        <MoneyRow tone="quiet" label={t('bills.sum.rounding')} amount={bill.writtenOff} />
      )}
    </Card>
  );
}
