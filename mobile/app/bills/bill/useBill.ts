import {
  billRoutes,
  type Bill,
  type ClaimWish,
  type EvenWish,
} from '@samobranka/core/contract/bills';
import { NOTHING, standingOf, type Standing } from '@samobranka/core/rules/bill-standing';
import { grantClaim, grantEvenParts, withClaim } from '@samobranka/core/rules/claims';
import {
  useMutation,
  useMutationState,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback, useMemo, useRef } from 'react';
import { keyOf, loadedItems, showFailure, useRead } from '../../../src/hooks/requests';
import { useSession } from '../../../src/hooks/services';
import type { Api } from '../../../src/services/api';

/** A wish of null gives the claim up. */
export type Choice =
  { lineId: string; wish: ClaimWish | null } | { lineId: null; wish: EvenWish | null };

/** A member's place at a bill: the bill with their choices already made, and a way to make more. */
export interface Seat {
  bill: Bill;
  standing: Standing;
  userId: string;
  choose: (choice: Choice) => void;
  /** Waits for the choices on their way, and tells whether the server took the last. */
  choicesSaved: () => Promise<boolean>;
}

function send(api: Api, id: string, choice: Choice): Promise<Bill> {
  if (choice.lineId === null) {
    return choice.wish
      ? api(billRoutes.takeEvenParts, { params: { id }, body: choice.wish })
      : api(billRoutes.leaveEvenSplit, { params: { id } });
  }
  const params = { id, lineId: choice.lineId };
  return choice.wish
    ? api(billRoutes.claim, { params, body: choice.wish })
    : api(billRoutes.unclaim, { params });
}

/** The server's own rules say what it will answer. A choice that it will refuse changes nothing. */
function foresee(bill: Bill, userId: string, choice: Choice): Bill {
  const holding = { userId, lineId: choice.lineId };
  if (!choice.wish) return withClaim(bill, holding, NOTHING);

  const standing = standingOf(bill);
  if (choice.lineId === null) {
    const parts = grantEvenParts(standing, userId, choice.wish);
    return parts ? withClaim({ ...bill, evenParts: choice.wish.parts }, holding, parts) : bill;
  }
  const divided = standing.lines.find(({ line }) => line.id === choice.lineId);
  const fraction = divided && grantClaim(divided, userId, choice.wish);
  return fraction ? withClaim(bill, holding, fraction) : bill;
}

function useChoices(billId: string): Pick<Seat, 'choose' | 'choicesSaved'> & { pending: Choice[] } {
  const session = useSession();
  const key = keyOf(billRoutes.get, { params: { id: billId } });
  const { mutateAsync } = useMutation({
    mutationKey: key,
    // One at a time, so that two quick taps on a dish reach the server in their order.
    scope: { id: billId },
    mutationFn: (choice: Choice) => send(session.api, billId, choice),
    onSuccess: (bill) => session.queryClient.setQueryData(key, bill),
    onError: showFailure,
    onSettled: () => void session.refresh('bills'),
  });
  const pending = useMutationState({
    filters: { mutationKey: key, status: 'pending' },
    select: ({ state }) => state.variables as Choice,
  });

  const last = useRef(Promise.resolve(true));
  const choose = useCallback(
    (choice: Choice) => {
      last.current = mutateAsync(choice).then(Boolean, () => false);
    },
    [mutateAsync],
  );
  return { pending, choose, choicesSaved: async () => pending.length === 0 || last.current };
}

export function useBill(billId: string): UseQueryResult<Bill> {
  // The copy cached by My visits renders immediately, and offline too.
  const placeholderData = loadedItems(useQueryClient(), billRoutes.mine).find(
    ({ id }) => id === billId,
  );
  return useRead(
    billRoutes.get,
    { params: { id: billId } },
    { keepOffline: true, placeholderData },
  );
}

/** Pending choices are applied on top of `serverBill`, so a refetch cannot revert them. */
export function useSeat(serverBill: Bill, userId: string): Seat {
  const { pending, ...choices } = useChoices(serverBill.id);
  const optimistic = useMemo(() => {
    const bill = pending.reduce((result, choice) => foresee(result, userId, choice), serverBill);
    return { bill, standing: standingOf(bill) };
  }, [serverBill, pending, userId]);
  return { ...optimistic, ...choices, userId };
}
