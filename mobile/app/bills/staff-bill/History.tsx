import {
  staffBillRoutes,
  type BillChange,
  type LineFields,
  type StaffBill,
} from '@samobranka/core/contract/staff-bills';
import { lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles, totalOf } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, Loaded, RowGroup, type IconName } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';
import { LineSkeleton } from '../skeletons';

const CHANGE_ICONS: Record<BillChange['kind'], IconName> = {
  opened: 'file-plus',
  line_added: 'plus-circle',
  line_changed: 'edit-3',
  line_removed: 'minus-circle',
  claim_released: 'unlock',
  payment_ended: 'x-circle',
  cash_recorded: 'pocket',
  terminal_recorded: 'credit-card',
  settlement_undone: 'corner-up-left',
  closed: 'check-circle',
  voided: 'slash',
};

const describe = (line: LineFields): string =>
  `${lineTitle(line)}, ${formatRoubles(totalOf([line]))}`;

function detailOf({ line, was, amount }: BillChange): string | null {
  if (line) return was ? `${describe(was)} → ${describe(line)}` : describe(line);
  return amount === null ? null : formatRoubles(amount);
}

function ChangeRow({ change, bill }: { change: BillChange; bill: StaffBill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <ListRow
      icon={CHANGE_ICONS[change.kind]}
      title={[t(`bills.history.${change.kind}`), detailOf(change)].filter(Boolean).join(': ')}
      subtitle={dotted([
        format.dayTime(change.createdAt, bill.venue.utcOffsetMinutes),
        change.madeByName ?? t('bills.history.formerStaff'),
      ])}
    />
  );
}

export function History({ bill }: { bill: StaffBill }): ReactElement {
  const { t } = useTranslation();
  const history = usePages(staffBillRoutes.history, { params: { id: bill.id } }, { whole: true });
  return (
    <Loaded query={history} skeleton={<LineSkeleton />} inline>
      {(changes) => (
        <RowGroup gap="xs">
          {changes.length === 0 && <ListRow icon="clock" title={t('bills.history.empty')} />}
          {changes.map((change) => (
            <ChangeRow key={change.id} change={change} bill={bill} />
          ))}
        </RowGroup>
      )}
    </Loaded>
  );
}
