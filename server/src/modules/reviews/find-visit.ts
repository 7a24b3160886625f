import type { VisitKind } from '@samobranka/core/contract/reviews';
import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { bookings } from '../../db/tables/bookings';
import { preorders } from '../../db/tables/preorders';
import { found } from '../../refusal';
import { reviewableBill } from '../bills/read-bills';
import { isBooking } from '../bookings/booking-rows';

interface Visit {
  venueId: string;
  finished: boolean;
}

type Finder = (db: Database, id: string, userId: string) => Promise<Visit | undefined>;

const finders: Record<VisitKind, Finder> = {
  async booking(db, id, userId) {
    const [booking] = await db.select().from(bookings).where(isBooking({ id, userId }));
    return booking && { venueId: booking.venueId, finished: booking.state === 'completed' };
  },
  async preorder(db, id, userId) {
    const own = and(eq(preorders.id, id), eq(preorders.userId, userId));
    const [order] = await db.select().from(preorders).where(own);
    return order && { venueId: order.venueId, finished: order.state === 'collected' };
  },
  bill: reviewableBill,
};

export async function findVisit(db: Database, visitRef: string, userId: string): Promise<Visit> {
  const [kind, id] = visitRef.split(':') as [VisitKind, string];
  return found(await finders[kind](db, id, userId));
}
