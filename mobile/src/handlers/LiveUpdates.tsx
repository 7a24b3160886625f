import type { Subject } from '@samobranka/core/contract/route';
import { useEffect } from 'react';
import { useDevice, useSession, useSessionKeeper } from '../hooks/services';
import { useIsInBackground } from '../hooks/useIsInBackground';
import { useOnline } from '../hooks/useOnline';
import { coalesce } from '../services/coalesce';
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
  // The system may drop a suspended app's socket without a close event, so it is reopened on return.
  const isInBackground = useIsInBackground();

  useEffect(() => {
    if (!session.token || !online || isInBackground) return;
    // Were each signal to restart the read, a busy table on a slow network would never see a reply.
    const refresh = coalesce((subject: Subject) => session.refresh(subject));
    return keepLiveSocket(apiUrl, session.token, {
      onMessage(message) {
        if (message.type === 'changed') refresh(message.subject);
        if (message.type === 'ready') LIVE_SUBJECTS.forEach(refresh);
      },
      onDown: () => LIVE_SUBJECTS.forEach(refresh),
      onRefused: () => void keeper.signOut(),
    });
  }, [apiUrl, keeper, session, online, isInBackground]);

  return null;
}
