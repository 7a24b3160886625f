import { useNavigation } from '@react-navigation/native';
import { billRoutes, type Invitation } from '@samobranka/core/contract/bills';
import { readLink } from '@samobranka/core/contract/links';
import { useQueryClient } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { keyOf, useWrite } from '../../../src/hooks/requests';
import { haptics } from '../../../src/services/haptics';
import type { ScreenProps } from '../../navigation/params';

interface Problem {
  with: 'qr' | 'code';
  text: string;
  /** Given when the server did not answer, so that the same invitation may yet work. */
  retry?: () => void;
}

interface Joining {
  join: (invitation: Invitation) => void;
  scan: (text: string) => void;
  isBusy: boolean;
  problem?: Problem;
}

export function useJoinBill(): Joining {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'PayBill'>['navigation']>();
  const queryClient = useQueryClient();
  const [problem, setProblem] = useState<Problem>();
  // The camera reports a code many times before React draws once, so these cannot be state.
  const isJoining = useRef(false);
  const lastScanned = useRef('');

  const { mutate, isPending } = useWrite(billRoutes.join, {
    onSuccess: (bill) =>
      queryClient.setQueryData(keyOf(billRoutes.get, { params: { id: bill.id } }), bill),
    onError: haptics.failure,
  });

  const join = useCallback(
    function tryJoining(invitation: Invitation): void {
      if (isJoining.current) return;
      isJoining.current = true;
      setProblem(undefined);
      mutate(
        { body: invitation },
        {
          onSuccess(bill) {
            haptics.success();
            navigation.replace('Bill', { billId: bill.id });
          },
          onError({ message, isFinal }) {
            isJoining.current = false;
            const retry = isFinal ? undefined : () => tryJoining(invitation);
            setProblem({ with: 'token' in invitation ? 'qr' : 'code', text: message, retry });
          },
        },
      );
    },
    [mutate, navigation],
  );

  function scan(text: string): void {
    if (isJoining.current || text === lastScanned.current) return;
    lastScanned.current = text;
    const link = readLink(text);
    if (link?.kind === 'bill') return join({ token: link.value });
    haptics.failure();
    setProblem({ with: 'qr', text: t('bills.find.notABill') });
  }

  return { join, scan, isBusy: isPending, problem };
}
