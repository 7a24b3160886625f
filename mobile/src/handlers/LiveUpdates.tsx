import type { Subject } from '@samobranka/core/contract/route';
import { useEffect } from 'react';
import { useDevice, useSession, useSessionKeeper } from '../hooks/services';
import { useOnline } from '../hooks/useOnline';
import { keepLiveSocket } from '../services/live-socket';

const LIVE_SUBJECTS: Subject[] = [
  'me',
  'inbox',
  'menus',
  'posts',
  'reviews',
  'bookings',
  'preorders',
  'bills',
  'payments',
  'loyalty',
  'team',
  'management',
];

/** Refetches what the server says has changed, and polls while it cannot say. */
export function LiveUpdates(): null {
  const { apiUrl } = useDevice();
  const keeper = useSessionKeeper();
  const session = useSession();
  const online = useOnline();

  useEffect(() => {
    if (!session.token || !online) return;
    return keepLiveSocket(apiUrl, session.token, {
      onMessage(message) {
        void session.refresh(...(message.type === 'changed' ? [message.subject] : LIVE_SUBJECTS));
      },
      onDown() {
        for (const subject of LIVE_SUBJECTS) {
          void session.queryClient.invalidateQueries(
            { queryKey: [subject] },
            { cancelRefetch: false },
          );
        }
      },
      onRefused: () => void keeper.signOut(),
    });
  }, [apiUrl, keeper, session, online]);

  return null;
}
