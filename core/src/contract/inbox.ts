import { z } from 'zod';
import { eventTypes } from '../rules/events';
import { id, idParams, instant, pageOf, pageQuery } from './common';
import { defineRoutes } from './route';

export const inboxEntry = z
  .object({
    id,
    type: z.enum(eventTypes),
    /** The booking, order, bill, payment or post that the entry is about. */
    subjectId: id,
    venueId: id.nullable(),
    venueName: z.string().nullable(),
    /** The table that came free. */
    seating: z.object({ startAt: instant, partySize: z.int() }).optional(),
    title: z.string(),
    body: z.string(),
    read: z.boolean(),
    /** No push should be shown for it. */
    muted: z.boolean(),
    createdAt: instant,
  })
  .meta({ id: 'InboxEntry' });
export type InboxEntry = z.output<typeof inboxEntry>;

/** Counting stops here; a badge shows "99+". */
export const MAX_UNREAD_COUNT = 100;

export const inboxRoutes = defineRoutes('inbox', {
  list: {
    method: 'GET',
    path: '/inbox',
    summary: "My notifications, newest first, in the request's language",
    access: 'user',
    query: pageQuery,
    reply: pageOf(inboxEntry),
  },
  unread: {
    method: 'GET',
    path: '/inbox/unread',
    summary: 'How many notifications I have not read',
    access: 'user',
    reply: z.object({ count: z.int() }),
  },
  read: {
    method: 'POST',
    path: '/inbox/:id/read',
    summary: 'Mark a notification as read',
    access: 'user',
    params: idParams,
  },
  readThrough: {
    method: 'POST',
    path: '/inbox/:id/read-through',
    summary: 'Mark a notification and all before it as read',
    access: 'user',
    params: idParams,
  },
});
