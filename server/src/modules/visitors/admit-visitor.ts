import type { Language, Localized } from '@samobranka/core/contract/common';
import type { Arrival, Visitor } from '@samobranka/core/contract/visitors';
import { HOUR } from '@samobranka/core/rules/time';
import { and, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../context';
import { users } from '../../db/tables/accounts';
import { spendTry, type Limit } from '../../limits/limit';
import { Refusal } from '../../refusal';
import { createTokenHolder } from '../accounts/users';
import { withLockedBill } from '../bills/change-bill';
import { billIdByToken, seatMember } from '../bills/join-bill';

/** Well under a bill's limit of members, so that visitors can never crowd out people with the app. */
const MAX_VISITORS = 20;

// A whole hall may share the venue's Wi-Fi, and so one address.
const arrivals: Limit = { name: 'visitor', tries: 200, periodMs: HOUR };

const UNNAMED: Localized = { ru: 'Гость', en: 'Guest' };

export async function admitVisitor(
  context: Context,
  arrival: Arrival,
  { address, language }: { address: string; language: Language },
): Promise<Visitor> {
  const billId = await billIdByToken(context, arrival.token);
  await spendTry(context, arrivals, address);

  return withLockedBill(context, billId, async (tx, bill) => {
    const seated = inArray(
      users.id,
      bill.members.map((member) => member.userId),
    );
    if ((await tx.$count(users, and(seated, eq(users.kind, 'visitor')))) >= MAX_VISITORS) {
      throw new Refusal(409, 'too_many_members', {
        ru: `Без приложения счёт могут открыть до ${MAX_VISITORS} гостей. Откройте его в приложении`,
        en: `Up to ${MAX_VISITORS} guests can join a bill without the app. Open it in the app`,
      });
    }
    const now = context.clock.now();
    const displayName = arrival.displayName || `${UNNAMED[language]} ${bill.members.length + 1}`;
    const visitor = await createTokenHolder(tx, { kind: 'visitor', displayName, language }, now);
    await seatMember(tx, bill, visitor.id, now);
    return { token: visitor.token, userId: visitor.id, billId };
  });
}
