import { staffBillRoutes, type StaffBill } from '@samobranka/core/contract/staff-bills';
import { isUntouchedByMoney, type BillLine } from '@samobranka/core/rules/bills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { LineForm } from '../LineForm';
import { memberName } from '../wording';

interface LineCorrectionProps {
  bill: StaffBill;
  line: BillLine;
  onDone: () => void;
}

export function LineCorrection({ bill, line, onDone }: LineCorrectionProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const change = useWrite(staffBillRoutes.changeLine, { onSuccess: onDone });
  const remove = useWrite(staffBillRoutes.removeLine, { onSuccess: onDone });
  const release = useWrite(staffBillRoutes.releaseClaims);
  const params = { id: bill.id, lineId: line.id };
  const isEditable = isUntouchedByMoney(bill, line.id);
  const claimants = bill.claims.flatMap(({ lineId, state, userId }) =>
    lineId === line.id && state === 'unpaid' && userId ? [userId] : [],
  );

  async function removeLine(): Promise<void> {
    const question = t('bills.staff.removeLine', { returnObjects: true });
    if (await confirm({ ...question, text: line.name, danger: true })) remove.mutate({ params });
  }

  return (
    <>
      {isEditable ? (
        <LineForm
          line={line}
          action={t('common.save')}
          loading={change.isPending}
          onSubmit={(body) => change.mutate({ params, body })}
        />
      ) : (
        <Notice icon="lock" text={t('bills.staff.lineLocked')} />
      )}
      {claimants.map((userId) => (
        <Button
          key={userId}
          variant="secondary"
          needsNetwork
          label={t('bills.staff.releaseOf', { name: memberName(t, bill, userId) })}
          disabled={release.isPending}
          onPress={() =>
            release.mutate({ params: { id: bill.id, userId }, query: { lineId: line.id } })
          }
        />
      ))}
      {isEditable && (
        <Button
          variant="danger"
          needsNetwork
          label={t('bills.staff.remove')}
          loading={remove.isPending}
          onPress={removeLine}
        />
      )}
    </>
  );
}
