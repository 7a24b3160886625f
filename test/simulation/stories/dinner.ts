import { randomUUID } from 'node:crypto';
import { billRoutes, type Bill } from '@samobranka/core/contract/bills';
import { staffBillRoutes } from '@samobranka/core/contract/staff-bills';
import { visitorRoutes } from '@samobranka/core/contract/visitors';
import { MINUTE } from '@samobranka/core/rules/time';
import { share, tokenOf, wholeBill } from '../../support/bills';
import type { Dice } from '../dice';
import { NOBODY, type Actor, type Place, type Story, type Town } from '../town';
import { tryToPay } from './paying';
import { anyDish, waitOnTable } from './waiting-tables';

interface Table {
  town: Town;
  place: Place;
  bill: Bill;
  partySize: number;
}

async function sitDown({ town, bill }: Table, dice: Dice): Promise<Actor | undefined> {
  const body = { token: tokenOf(bill) };
  if (dice.chance(0.1)) {
    const visitor = await town.ask(NOBODY, visitorRoutes.arrive, { body });
    return visitor && { id: visitor.userId, token: visitor.token };
  }
  const guest = dice.pick(town.guests);
  return (await town.ask(guest, billRoutes.join, { body })) && guest;
}

function chooseShare({ town, bill, partySize }: Table, dice: Dice, member: Actor) {
  if (dice.chance(0.3)) {
    const body = { parts: partySize, take: 1 };
    return town.ask(member, billRoutes.takeEvenParts, { params: { id: bill.id }, body });
  }
  const params = { id: bill.id, lineId: dice.pick(bill.lines).id };
  const fraction = { numerator: 1, denominator: dice.pick([1, 2, 3, 3, 7, 100]) };
  const body = dice.chance(0.3) ? ({ rest: true } as const) : fraction;
  return town.ask(member, billRoutes.claim, { params, body });
}

/** Members may pay for a share, for another, and at last for all that is left. */
async function settleUp(table: Table, dice: Dice, payer: Actor, turn = 0): Promise<void> {
  const { town, place, bill } = table;
  const paysAll = dice.chance(0.05 + 0.2 * turn);
  if (!paysAll && !(await chooseShare(table, dice, payer))) return;
  await tryToPay({ town, dice, place, payer, target: paysAll ? wholeBill(bill) : share(bill) });
  if (!paysAll && dice.chance(0.7)) {
    town.later(dice.between(0, 3 * MINUTE), () => settleUp(table, dice, payer, turn + 1));
  }
}

/** A party settles one bill, all at once, while the waiter keeps changing it. */
export const dinner: Story = async (town, dice) => {
  const place = dice.pick(town.places);
  const opener = dice.chance(0.2) ? place.till : dice.pick(place.waiters);
  const lines = dice.several(1, 14, () => anyDish(dice));
  const body = { id: randomUUID(), table: String(dice.between(1, 40)), lines };
  const bill = await town.ask(opener, staffBillRoutes.open, { body });
  if (!bill) return;
  town.journal.stored.bills.push(bill.id);

  for (const own of dice.several(1, 4, () => dice.fork())) {
    town.later(own.between(0, 8 * MINUTE), () => waitOnTable(town, own, place, bill.id));
  }
  const party = dice.several(2, 6, () => dice.fork());
  const table = { town, place, bill, partySize: party.length };
  await Promise.all(
    party.map(async (own) => {
      const member = await sitDown(table, own);
      if (member) await settleUp(table, own, member);
    }),
  );
};
