import { useIsFocused } from '@react-navigation/native';
import { billRoutes } from '@samobranka/core/contract/bills';
import { bookingRoutes, slotWatchRoutes } from '@samobranka/core/contract/bookings';
import { preorderRoutes } from '@samobranka/core/contract/preorders';
import { usePages } from '../../src/hooks/requests';
import { useKeptReceipts } from '../checkout/usePayment';

/** Keeps My visits and the latest receipts on the phone, to open offline even if never seen here. */
export function useKeptVisits(): void {
  // Not under an open bill, where each friend's claim would load the list of bills again.
  const kept = { keepOffline: true, enabled: useIsFocused() };
  usePages(bookingRoutes.list, {}, kept);
  usePages(slotWatchRoutes.list, {}, kept);
  usePages(preorderRoutes.mine, {}, kept);
  usePages(billRoutes.mine, {}, kept);
  useKeptReceipts(kept.enabled);
}
