import { inboxRoutes } from '@samobranka/core/contract/inbox';
import { endpoint, type Endpoint } from '../../http/endpoint';
import { countUnread, listInbox } from './list-inbox';
import { markRead } from './mark-read';

export const inboxEndpoints: Endpoint[] = [
  endpoint(inboxRoutes.list, ({ db }, { caller, query, language }) =>
    listInbox(db, caller.id, query, language),
  ),
  endpoint(inboxRoutes.unread, ({ db }, { caller }) => countUnread(db, caller.id)),
  endpoint(inboxRoutes.read, ({ db }, { caller, params }) =>
    markRead(db, caller.id, params.id, 'alone'),
  ),
  endpoint(inboxRoutes.readThrough, ({ db }, { caller, params }) =>
    markRead(db, caller.id, params.id, 'with-earlier'),
  ),
];
