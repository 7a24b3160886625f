import type { ProfileChanges, User } from '@samobranka/core/contract/accounts';
import { eq, sql } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { users } from '../../db/tables/accounts';
import { venues } from '../../db/tables/venues';
import { found } from '../../refusal';
import { toVenueBrief, venueBriefColumns } from '../venues/venue-brief';

export async function readProfile({ db, clock }: DataContext, userId: string): Promise<User> {
  const [row] = await db
    .select({ user: users, venue: venueBriefColumns })
    .from(users)
    .leftJoin(venues, eq(venues.id, users.venueId))
    .where(eq(users.id, userId));
  const { user, venue } = found(row);
  return {
    id: user.id,
    displayName: user.displayName,
    phone: user.phone,
    email: user.email,
    city: user.city,
    language: user.language,
    notifications: user.notifications,
    role: venue ? 'staff' : 'guest',
    venueId: user.venueId,
    venue: venue && toVenueBrief(venue, clock.now()),
    isManager: user.isManager,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function updateProfile(
  context: DataContext,
  userId: string,
  { notifications = {}, ...changes }: ProfileChanges,
): Promise<User> {
  await context.db
    .update(users)
    .set({
      ...changes,
      notifications: sql`${users.notifications} || ${JSON.stringify(notifications)}::jsonb`,
    })
    .where(eq(users.id, userId));
  return readProfile(context, userId);
}
