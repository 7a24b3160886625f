import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { standingOf } from '@samobranka/core/rules/bill-standing';
import { awaitsMoney } from '@samobranka/core/rules/bills';
import { lineStatuses, lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles, totalOf } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ListRow, SectionTitle, Sheet } from '../../../src/components';
import { dotted } from '../../../src/i18n/dotted';
import { memberName } from '../wording';
import { AddDishButton } from './buttons';
import { LineCorrection } from './LineCorrection';

export function LinesCard({ bill }: { bill: StaffBill }): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const opened = bill.lines.find(({ id }) => id === openId);
  const isUnpaid = awaitsMoney(bill.state);
  const close = (): void => setOpenId(undefined);

  return (
    <Card gap="xs">
      <SectionTitle title={t('bills.staff.lines')} />
      {lineStatuses(bill, standingOf(bill), '').map(({ note, userIds, ...line }) => {
        const state =
          note.kind === 'paid' || note.kind === 'reserved' ? t(`bills.note.${note.kind}`) : '';
        const names = userIds.map((userId) => memberName(t, bill, userId)).join(', ');
        return (
          <ListRow
            key={line.id}
            title={lineTitle(line)}
            subtitle={dotted([names, state])}
            value={formatRoubles(totalOf([line]))}
            onPress={isUnpaid ? () => setOpenId(line.id) : undefined}
          />
        );
      })}
      {isUnpaid && <AddDishButton bill={bill} />}
      {opened && (
        <Sheet open title={lineTitle(opened)} onClose={close}>
          <LineCorrection bill={bill} line={opened} onDone={close} />
        </Sheet>
      )}
    </Card>
  );
}
