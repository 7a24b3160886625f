import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useDevice, useSession } from '../../src/hooks/services';
import { haptics } from '../../src/services/haptics';
import { paymentEnded } from '../../src/state/payment';
import { useAppSelector, useAppStore } from '../../src/state/store';
import { hasEnded, usePayment } from './usePayment';

function Follower({ id }: { id: string }): null {
  const store = useAppStore();
  const session = useSession();
  const { browser } = useDevice();
  const { data: payment } = usePayment(id);
  const ended = hasEnded(payment);
  const paidFor = payment?.capturedAt ? payment.targetId : null;

  useEffect(() => {
    if (!ended) return;
    // The card page that may be open is the latest payment's.
    if (store.getState().payment.underWayIds.at(-1) === id) browser.close();
    store.dispatch(paymentEnded({ id, paidFor }));
    haptics[paidFor ? 'success' : 'failure']();
    void session.refresh('bills', 'preorders', 'loyalty');
  }, [id, ended, paidFor, browser, session, store]);

  return null;
}

/** Follows each payment under way to its end, whatever screen is open and across a restart. */
export function ResumePayment(): ReactElement[] {
  const navigation = useNavigation();
  const store = useAppStore();
  const ids = useAppSelector((state) => state.payment.underWayIds);

  useEffect(() => {
    const paymentId = store.getState().payment.underWayIds.at(-1);
    if (paymentId) navigation.navigate('Receipt', { paymentId, paying: true });
  }, [navigation, store]);

  return ids.map((id) => <Follower key={id} id={id} />);
}
