import { formatRoubles, MAXIMUM_CHARGE } from '@samobranka/core/rules/money';
import { isTooSmallToCharge } from '@samobranka/core/rules/points';
import { tipNeedsConfirming } from '@samobranka/core/rules/tips';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { MainAction, useConfirm } from '../../../src/components';
import { useFigures, useSelectedMethod, type QuotedFormProps } from './useCheckoutForm';
import type { Choices } from './useSendPayment';

interface PayButtonProps extends QuotedFormProps {
  isRetry: boolean;
  loading: boolean;
  onPay: (choices: Choices) => void;
}

export function PayButton({ form, quote, isRetry, loading, onPay }: PayButtonProps): ReactElement {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { errors } = useFormState({ control: form.control });
  const { subtotal, pointsUsed, tip, total } = useFigures({ form, quote });
  const method = useSelectedMethod({ form, quote });
  const action = total === 0 && pointsUsed > 0 ? 'payWithPoints' : 'pay';

  function getBlockingReason(): string | null {
    if (errors.points) return t('checkout.checkPoints');
    if (errors.customTip) return t('checkout.checkTip');
    if (isTooSmallToCharge(total)) return t('checkout.tooSmall');
    if (total > MAXIMUM_CHARGE) {
      return t('checkout.tooLarge', { amount: formatRoubles(MAXIMUM_CHARGE) });
    }
    return null;
  }

  function confirmLargeTip(): Promise<boolean> {
    return confirm({
      title: t('checkout.tip.confirmTitle', { amount: formatRoubles(tip) }),
      text: t('checkout.tip.confirmText'),
      confirmLabel: t('checkout.tip.confirm'),
      cancelLabel: t('checkout.tip.change'),
    });
  }

  async function submitPayment(): Promise<void> {
    Keyboard.dismiss();
    if (tipNeedsConfirming(tip, subtotal) && !(await confirmLargeTip())) return;
    onPay({ pointsUsed, tip, expectedTotal: total, method });
  }

  return (
    <MainAction
      icon="lock"
      label={t(`checkout.${isRetry ? 'retry' : action}`, { amount: formatRoubles(total) })}
      blockedBy={getBlockingReason()}
      loading={loading}
      onPress={form.handleSubmit(submitPayment)}
    />
  );
}
