import { useNavigation } from '@react-navigation/native';
import type { BillTarget } from '@samobranka/core/contract/checkout';
import type { Balance } from '@samobranka/core/rules/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { dueFrom, shareOf, sumsOf, type MemberSums } from '@samobranka/core/rules/shares';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, BottomBar, MainAction, useConfirm } from '../../../src/components';
import { MySum } from './MySum';
import type { Seat } from './useBill';

type Scope = BillTarget['scope'];

function remarkOn(
  { free, reserved }: Balance,
  mine: MemberSums,
  scope: Scope,
): 'minePaid' | 'underWay' | 'chooseFirst' | null {
  if (mine.paid > 0 && mine.share === 0) return 'minePaid';
  if (free === 0 && reserved > 0) return 'underWay';
  return scope === 'share' && mine.share === 0 ? 'chooseFirst' : null;
}

interface PayActionProps {
  seat: Seat;
  scope: Scope;
  /** Stands above the button when there is nothing more pressing to say. */
  hint?: string;
}

export function PayAction({ seat, scope, hint }: PayActionProps): ReactElement {
  const { bill, standing, userId } = seat;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [isSavingClaims, setIsSavingClaims] = useState(false);
  const mine = sumsOf(bill, standing, userId);
  const due = dueFrom(standing, userId, scope);
  const checkOut = (): void =>
    navigation.navigate('Checkout', { type: 'bill', id: bill.id, scope });

  async function agreesToTreat(): Promise<boolean> {
    const treated = bill.members
      .filter((member) => member.userId !== userId && shareOf(standing, member.userId) > 0)
      .map((member) => member.displayName);
    if (scope === 'share' || treated.length === 0) return true;
    return confirm({
      title: t('bills.treat.title'),
      text: t('bills.treat.text', { names: treated.join(', ') }),
      confirmLabel: t('bills.treat.confirmLabel'),
    });
  }

  async function startCheckout(): Promise<void> {
    setIsSavingClaims(true);
    const areClaimsSaved = await seat.choicesSaved();
    setIsSavingClaims(false);
    if (areClaimsSaved && (await agreesToTreat())) checkOut();
  }

  if (mine.reserved > 0) {
    return (
      <BottomAction
        note={t('bills.pay.mineUnderWay')}
        label={`${t('bills.pay.resume')} · ${formatRoubles(mine.reserved)}`}
        onPress={checkOut}
      />
    );
  }

  const whole = due === standing.total ? 'all' : 'rest';
  const label = t(`bills.pay.${scope === 'share' ? 'share' : whole}`);
  const explainsSum = scope === 'share' && due > 0;
  const remark = remarkOn(standing, mine, scope);
  return (
    <BottomBar>
      {explainsSum && <MySum seat={seat} />}
      <MainAction
        label={due > 0 ? `${label} · ${formatRoubles(due)}` : label}
        variant={remark === 'minePaid' ? 'secondary' : 'primary'}
        note={remark ? t(`bills.pay.${remark}`) : hint}
        disabled={due === 0}
        loading={isSavingClaims}
        onPress={startCheckout}
      />
    </BottomBar>
  );
}
