import type { SignedIn } from '@samobranka/core/contract/accounts';
import type { Language } from '@samobranka/core/contract/common';
import type { Contact } from '@samobranka/core/contract/contacts';
import { eq } from 'drizzle-orm';
import type { DataContext } from '../../context';
import { users } from '../../db/tables/accounts';
import { readProfile } from './profile';
import { openSession } from './sessions';
import { findOrCreatePerson } from './users';

/** For a contact that has just been proved. */
export async function signIn(
  context: DataContext,
  contact: Contact,
  language: Language,
): Promise<SignedIn> {
  const now = context.clock.now();
  const { id, token } = await context.db.transaction(async (tx) => {
    const { id, consentedAt } = await findOrCreatePerson(tx, contact, now);
    await tx
      .update(users)
      .set({ language, consentedAt: consentedAt ?? now })
      .where(eq(users.id, id));
    return { id, token: await openSession(tx, id, now) };
  });
  return { token, user: await readProfile(context, id) };
}
