import { useIsFocused } from '@react-navigation/native';
import { inboxRoutes, type InboxEntry } from '@samobranka/core/contract/inbox';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState, useSyncExternalStore } from 'react';
import { usePages, useWrite, type PagedQuery } from '../../../src/hooks/requests';

const subscribe = (listener: () => void): (() => void) => focusManager.subscribe(listener);

interface Inbox {
  entries: PagedQuery<InboxEntry>;
  isNew: (entry: InboxEntry) => boolean;
}

/** Seeing the list reads it. What was unread still stands out until the screen is left. */
export function useInbox(): Inbox {
  const entries = usePages(inboxRoutes.list, {}, { keepOffline: true });
  const [justRead, setJustRead] = useState<string[]>([]);
  const unreadIds = entries.data?.filter(({ read }) => !read).map(({ id }) => id) ?? [];

  const { mutate: readThrough } = useWrite(inboxRoutes.readThrough, {
    onMutate: () => setJustRead((earlier) => [...earlier, ...unreadIds]),
    onError: () => undefined,
  });

  const inForeground = useSyncExternalStore(subscribe, () => focusManager.isFocused());
  const inView = useIsFocused() && inForeground;
  const [newestUnread] = unreadIds;
  useEffect(() => {
    if (inView && newestUnread) readThrough({ params: { id: newestUnread } });
  }, [inView, newestUnread, readThrough]);

  return { entries, isNew: ({ id, read }) => !read || justRead.includes(id) };
}
