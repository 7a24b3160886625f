import { useNavigation } from '@react-navigation/native';
import { staffBillRoutes, type StaffBill } from '@samobranka/core/contract/staff-bills';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, MainAction, Sheet, showSuccess, useConfirm } from '../../../src/components';
import type { ButtonProps } from '../../../src/components/controls/Button';
import { useWrite } from '../../../src/hooks/requests';
import { tableTitle } from '../wording';
import { SettlementForm } from './SettlementForm';

interface BillButtonProps {
  bill: StaffBill;
  /** The screen's main action, not a button in a card. */
  isMain?: boolean;
  onDone?: () => void;
}

function StepButton({ isMain, ...button }: ButtonProps & { isMain?: boolean }): ReactElement {
  return isMain ? (
    <MainAction {...button} />
  ) : (
    <Button variant="secondary" compact grow needsNetwork {...button} />
  );
}

export function AddDishButton({ bill: { id: billId, table } }: BillButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <StepButton
      label={t('bills.board.addDish')}
      onPress={() => navigation.navigate('BillLines', { billId, table })}
    />
  );
}

export function SettleButton({ bill, isMain }: BillButtonProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <StepButton isMain={isMain} label={t('bills.settle.title')} onPress={() => setOpen(true)} />
      <Sheet
        open={open}
        onClose={close}
        title={t('bills.settle.title')}
        subtitle={tableTitle(t, bill.table)}
      >
        <SettlementForm bill={bill} onDone={close} />
      </Sheet>
    </>
  );
}

export function CloseButton({ bill, isMain, onDone }: BillButtonProps): ReactElement {
  const { t } = useTranslation();
  const close = useWrite(staffBillRoutes.close, {
    onSuccess: () => showSuccess(t('bills.board.closed')),
  });
  const request = { params: { id: bill.id }, query: { only: 'close' } } as const;
  return (
    <StepButton
      isMain={isMain}
      label={t('bills.board.close')}
      loading={close.isPending}
      onPress={() => close.mutate(request, { onSuccess: onDone })}
    />
  );
}

export function VoidButton({ bill, onDone }: BillButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const close = useWrite(staffBillRoutes.close);
  const question = t('bills.staff.void', { returnObjects: true });

  async function voidBill(): Promise<void> {
    if (!(await confirm({ ...question, danger: true }))) return;
    close.mutate({ params: { id: bill.id }, query: { only: 'void' } }, { onSuccess: onDone });
  }
  return (
    <Button
      variant="danger"
      needsNetwork
      label={question.confirmLabel}
      loading={close.isPending}
      onPress={voidBill}
    />
  );
}
