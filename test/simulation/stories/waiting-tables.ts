import { randomUUID } from 'node:crypto';
import {
  staffBillRoutes as routes,
  type LineFields,
  type StaffBill,
} from '@samobranka/core/contract/staff-bills';
import { ROUBLE } from '@samobranka/core/rules/money';
import { MINUTE } from '@samobranka/core/rules/time';
import type { Dice } from '../dice';
import type { Actor, Place, Town } from '../town';

/** Some prices are tiny or have odd kopecks, so that rounding and the least charge come up. */
export function anyDish(dice: Dice): LineFields {
  const price = dice.pick([
    dice.between(50, 900) * ROUBLE,
    dice.between(ROUBLE, 900 * ROUBLE),
    dice.between(1, 20 * ROUBLE),
  ]);
  return { name: dice.pick(['Борщ', 'Пельмени', 'Морс']), price, qty: dice.between(1, 5) };
}

interface Round {
  town: Town;
  dice: Dice;
  waiter: Actor;
  bill: StaffBill;
}

async function takeCash({ town, dice, waiter, bill }: Round): Promise<void> {
  const id = randomUUID();
  const amount = Math.max(1, dice.pick([bill.free, bill.free - 40, dice.between(0, bill.free)]));
  const purpose = dice.pick([
    {},
    { lineIds: bill.lines.slice(0, 1).map((line) => line.id) },
    { userId: bill.members[0]?.userId },
  ]);
  const body = { id, method: dice.pick(['cash', 'terminal'] as const), amount, ...purpose };
  if (!(await town.ask(waiter, routes.settle, { params: { id: bill.id }, body }))) return;
  town.journal.stored.settlements.push(id);

  const params = { id: bill.id, settlementId: id };
  if (dice.chance(0.3))
    town.later(MINUTE, () => town.ask(waiter, routes.undoSettlement, { params }));
}

function anyLine({ dice, bill }: Round) {
  return { id: bill.id, lineId: dice.pick([...bill.lines, { id: randomUUID() }]).id };
}

const chores = {
  takeCash,
  addLine: ({ town, dice, waiter, bill: { id } }: Round) =>
    town.ask(waiter, routes.addLines, { params: { id }, body: { lines: [anyDish(dice)] } }),
  changeLine: (round: Round) =>
    round.town.ask(round.waiter, routes.changeLine, {
      params: anyLine(round),
      body: anyDish(round.dice),
    }),
  removeLine: (round: Round) =>
    round.town.ask(round.waiter, routes.removeLine, { params: anyLine(round) }),
  async releaseClaims({ town, waiter, bill: { id, members } }: Round) {
    const userId = members.find((member) => member.share > 0)?.userId;
    if (userId) await town.ask(waiter, routes.releaseClaims, { params: { id, userId } });
  },
  async endPayment({ town, waiter, bill: { id, contributions } }: Round) {
    const paymentId = contributions.find(({ state }) => state === 'reserved')?.id;
    if (paymentId) await town.ask(waiter, routes.endPayment, { params: { id, paymentId } });
  },
  close: ({ town, waiter, bill: { id } }: Round) =>
    town.ask(waiter, routes.close, { params: { id } }),
};

/** A waiter looks at the bill and does one thing to it, whatever the guests are doing. */
export async function waitOnTable(town: Town, dice: Dice, place: Place, id: string): Promise<void> {
  const waiter = dice.pick(place.waiters);
  const bill = await town.ask(waiter, routes.get, { params: { id } });
  if (!bill) return;
  const chore = dice.weighted({
    takeCash: 6,
    addLine: 3,
    changeLine: 3,
    removeLine: 2,
    releaseClaims: 1,
    endPayment: 4,
    close: bill.state === 'paid' ? 30 : 1,
  });
  await chores[chore]({ town, dice, waiter, bill });
}
