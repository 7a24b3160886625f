import type { User } from '@samobranka/core/contract/accounts';
import type { Contact } from '@samobranka/core/contract/contacts';
import { eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { driverError } from '../../db/driver-error';
import { users } from '../../db/tables/accounts';
import { signal } from '../../live/signal';
import { readProfile } from './profile';
import { contactTaken } from './refusals';

const UNIQUE_VIOLATION = '23505';

/** For a contact that has just been proved, so only its owner learns that it has an account. */
export async function attachContact(
  context: DataContext,
  userId: string,
  contact: Contact,
): Promise<User> {
  await context.db
    .update(users)
    .set(contact)
    .where(eq(users.id, userId))
    .catch((error: unknown) => {
      throw driverError(error).code === UNIQUE_VIOLATION ? contactTaken() : error;
    });
  await signal(context.db, 'me', { userIds: [userId] });
  return readProfile(context, userId);
}
