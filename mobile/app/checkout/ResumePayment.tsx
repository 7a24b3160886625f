import { useNavigation } from '@react-navigation/native';
import { isUnresolved } from '@samobranka/core/rules/payments';
import { useEffect } from 'react';
import { useDevice, useSession } from '../../src/hooks/services';
import { haptics } from '../../src/services/haptics';
import { paymentEnded } from '../../src/state/payment';
import { useAppSelector, useAppStore } from '../../src/state/store';
import { neverArrived, usePayment } from './usePayment';

/** Follows the payment under way to its end, whatever screen is open and across a restart. */
export function ResumePayment(): null {
  const navigation = useNavigation();
  const store = useAppStore();
  const session = useSession();
  const { browser } = useDevice();
  const id = useAppSelector((state) => state.payment.underWayId);
  const { data: payment, error } = usePayment(id);

  useEffect(() => {
    const paymentId = store.getState().payment.underWayId;
    if (paymentId) navigation.navigate('Receipt', { paymentId });
  }, [navigation, store]);

  const ended = payment ? !isUnresolved(payment.state) : neverArrived(error);
  const paidFor = payment?.capturedAt ? payment.targetId : null;
  useEffect(() => {
    if (!ended) return;
    store.dispatch(paymentEnded({ paidFor }));
    browser.close();
    if (paidFor) haptics.success();
    else haptics.failure();
    void session.refresh('bills', 'preorders', 'loyalty');
  }, [ended, paidFor, browser, session, store]);

  return null;
}
