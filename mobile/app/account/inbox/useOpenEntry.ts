import { CommonActions, useNavigation } from '@react-navigation/native';
import { inboxRoutes, type InboxEntry } from '@samobranka/core/contract/inbox';
import { useWrite } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';
import { destinationOf } from './destination';

/** Opens what an entry is about, from the inbox, a push or a toast. */
export function useOpenEntry(): (entry: InboxEntry) => void {
  const navigation = useNavigation();
  const ownVenueId = useMe().data?.venueId;
  const markRead = useWrite(inboxRoutes.read, { onError: () => undefined });

  return (entry) => {
    if (!entry.read) markRead.mutate({ params: { id: entry.id } });
    const { name, params } = destinationOf(entry, ownVenueId);
    navigation.dispatch(CommonActions.navigate(name, params, { pop: name === 'Tabs' }));
  };
}
