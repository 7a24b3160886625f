import { z } from 'zod';
import { billToken } from './bills';
import { id, text } from './common';
import { defineRoutes } from './route';

export const MAX_VISITOR_NAME = 40;

const arrival = z.object({ token: billToken, displayName: text(0, MAX_VISITOR_NAME).optional() });
export type Arrival = z.output<typeof arrival>;

const visitor = z.object({ token: z.string(), userId: id, billId: id });
export type Visitor = z.output<typeof visitor>;

export const visitorRoutes = defineRoutes('bills', {
  arrive: {
    method: 'POST',
    path: '/visitors',
    summary:
      "Join a bill by its QR's token with no account. The reply's token works for that bill alone",
    access: 'public',
    body: arrival,
    reply: visitor,
  },
});
