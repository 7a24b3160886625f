import { useNavigation } from '@react-navigation/native';
import type { BillTarget } from '@samobranka/core/contract/checkout';
import { formatRoubles } from '@samobranka/core/rules/money';
import { dueFrom, shareOf, sumsOf } from '@samobranka/core/rules/shares';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, BottomBar, MainAction, useConfirm } from '../../../src/components';
import { MySum } from './MySum';
import type { Seat } from './useBill';

export function PayAction({
  seat,
  scope,
}: {
  seat: Seat;
  scope: BillTarget['scope'];
}): ReactElement {
  const { bill, standing, userId } = seat;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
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

  async function pay(): Promise<void> {
    if ((await seat.choicesSaved()) && (await agreesToTreat())) checkOut();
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
  const isDone = mine.paid > 0 && mine.share === 0;
  const whyNothingDue = isDone ? 'minePaid' : 'chooseFirst';
  return (
    <BottomBar>
      {scope === 'share' && due > 0 && <MySum seat={seat} />}
      <MainAction
        label={due > 0 ? `${label} · ${formatRoubles(due)}` : label}
        variant={isDone ? 'secondary' : 'primary'}
        note={isDone ? t('bills.pay.minePaid') : null}
        blockedBy={
          due === 0 &&
          t(
            `bills.pay.${standing.free === 0 && standing.reserved > 0 ? 'underWay' : whyNothingDue}`,
          )
        }
        onPress={pay}
      />
    </BottomBar>
  );
}
