import { z } from 'zod';
import { id, idParams, instant, pageOf, pageQuery, text } from './common';
import { defineRoutes } from './route';

export const MAX_TILL_KEYS = 10;

const tillKey = z
  .object({
    id,
    name: z.string(),
    createdAt: instant,
    lastBillAt: instant.nullable(),
  })
  .meta({ id: 'TillKey' });
export type TillKey = z.output<typeof tillKey>;

/** `key` is the till's bearer token. It is given once, and only its hash is kept. */
const newTillKey = tillKey.extend({ key: z.string() });
export type NewTillKey = z.output<typeof newTillKey>;

export const tillKeyForm = z.object({ name: text(1, 40) });

export const tillRoutes = defineRoutes('tills', {
  list: {
    method: 'GET',
    path: '/staff/till-keys',
    summary: "The keys with which the venue's tills keep their bills, newest first",
    access: 'manager',
    query: pageQuery,
    reply: pageOf(tillKey),
  },
  create: {
    method: 'POST',
    path: '/staff/till-keys',
    summary: 'Make a key. Only this reply holds it',
    access: 'manager',
    body: tillKeyForm,
    reply: newTillKey,
  },
  revoke: {
    method: 'DELETE',
    path: '/staff/till-keys/:id',
    summary: 'Revoke a key at once. Its bills stay with the staff',
    access: 'manager',
    params: idParams,
  },
});
