import fc from 'fast-check';
import { expect, test } from 'vitest';
import { standingOf } from './bill-standing';
import { stateOf } from './bills';
import { grantClaim, grantEvenParts, withClaim } from './claims';
import { lineStatuses } from './line-status';
import { MINIMUM_CHARGE, sum } from './money';
import { breakdownOf } from './share-breakdown';
import { dueFrom, paysForClaim, shareOf, unclaimedPortionsFor, unclaimedSum } from './shares';

const SEEDED = { seed: 20270312, numRuns: 300 };
const MEMBERS = ['anna', 'boris', 'vera', 'gleb', 'dina', 'egor'];

function billOf(lines) {
  const named = lines.map((line, at) => ({ id: `line-${at}`, name: 'Блюдо', qty: 1, ...line }));
  return { lines: named, claims: [], contributions: [], evenParts: null };
}

function claim(bill, { userId, line, wish }) {
  const divided = standingOf(bill).lines[line % bill.lines.length];
  const fraction = grantClaim(divided, userId, wish);
  return fraction ? withClaim(bill, { userId, lineId: divided.line.id }, fraction) : bill;
}

function takeEvenParts(bill, { userId, wish }) {
  const fraction = grantEvenParts(standingOf(bill), userId, wish);
  if (!fraction) return bill;
  return withClaim({ ...bill, evenParts: wish.parts }, { userId, lineId: null }, fraction);
}

function receive(bill, amount, purpose) {
  if (amount === 0) return bill;
  const unclaimed = unclaimedPortionsFor(standingOf(bill), purpose).map(({ line, fraction }) => ({
    lineId: line.id,
    userId: null,
    shareFraction: fraction.toFraction(),
    state: 'paid',
  }));
  const claims = bill.claims.map((one) =>
    paysForClaim(purpose, one) ? { ...one, state: 'paid' } : one,
  );
  const contributions = [...bill.contributions, { amount, state: 'paid' }];
  return { ...bill, claims: [...claims, ...unclaimed], contributions };
}

const payShare = (bill, { userId }) =>
  receive(bill, dueFrom(standingOf(bill), userId, 'share'), { userId });

const takeCash = (bill, { amount, userId }) =>
  receive(bill, Math.min(amount, standingOf(bill).free), { userId });

const upTo = (max, min = 1) => fc.integer({ min, max });
const member = fc.constantFrom(...MEMBERS);
const step = (run, fields) => fc.record({ run: fc.constant(run), userId: member, ...fields });
const anyLines = fc.array(fc.record({ price: upTo(500_000, 0), qty: upTo(7) }), { minLength: 1 });
const anyWish = fc.oneof(
  fc.record({ numerator: upTo(3), denominator: upTo(100, 3) }),
  fc.record({ numerator: upTo(2), denominator: upTo(7, 2) }),
  fc.constant({ rest: true }),
);
const claiming = fc.oneof(
  { weight: 4, arbitrary: step(claim, { line: fc.nat(), wish: anyWish }) },
  {
    weight: 1,
    arbitrary: step(takeEvenParts, { wish: fc.record({ parts: upTo(9, 2), take: upTo(2) }) }),
  },
);
const cash = step(takeCash, {
  amount: upTo(200_000),
  userId: fc.option(member, { nil: undefined }),
});
const anyOrder = fc.shuffledSubarray(MEMBERS, { minLength: MEMBERS.length });
const play = (bill, steps) => steps.reduce((sofar, next) => next.run(sofar, next), bill);
const payInTurn = (bill, order) =>
  order.reduce((sofar, userId) => payShare(sofar, { userId }), bill);

test('for any lines, claims, cash and order of paying, the parts add up to the kopeck', () => {
  const evening = fc.array(fc.oneof(claiming, claiming, step(payShare), cash), {
    maxLength: 40,
    size: 'max',
  });
  const addsUp = fc.property(anyLines, evening, anyOrder, (lines, steps, order) => {
    const bill = payInTurn(play(billOf(lines), steps), order);
    const paid = receive(bill, standingOf(bill).free, { everything: true });

    const standing = standingOf(paid);
    const parts = sum(paid.contributions.map(({ amount }) => amount));
    expect(parts + standing.writtenOff).toBe(sum(lines.map(({ price, qty }) => price * qty)));
    expect(standing.writtenOff).toSatisfy((rest) => rest >= 0 && rest < MINIMUM_CHARGE);
    expect(standing.lines.every(({ unclaimed }) => unclaimed.gte(0))).toBe(true);
  });
  fc.assert(addsUp, SEEDED);
});

test('once all is claimed, shares alone pay the bill, each within a rouble or so of what was shown', () => {
  const claims = fc.array(claiming, { maxLength: 30, size: 'max' });
  const isFair = fc.property(anyLines, claims, anyOrder, (lines, steps, order) => {
    const theRest = lines.map((_, line) => ({
      run: claim,
      userId: order[line % 3],
      line,
      wish: { rest: true },
    }));
    let bill = play(billOf(lines), [...steps, ...theRest]);
    const shown = standingOf(bill);
    fc.pre(shown.total >= MINIMUM_CHARGE);

    for (const userId of order) {
      const due = dueFrom(standingOf(bill), userId, 'share');
      expect(Math.abs(due - shareOf(shown, userId))).toBeLessThan(MINIMUM_CHARGE + order.length);
      bill = payShare(bill, { userId });
    }
    expect(standingOf(bill)).toMatchObject({ settled: shown.total, writtenOff: 0 });
    expect(stateOf(standingOf(bill))).toBe('paid');
  });
  fc.assert(isFair, SEEDED);
});

const third = { numerator: 1, denominator: 3 };

test('a share is summed exactly and rounded half up once', () => {
  const thirds = [0, 1, 2].map((line) => ({ run: claim, userId: 'anna', line, wish: third }));
  const half = { run: claim, userId: 'boris', line: 3, wish: { numerator: 1, denominator: 2 } };
  const lines = [{ price: 10_000 }, { price: 10_000 }, { price: 10_000 }, { price: 101 }];

  const standing = standingOf(play(billOf(lines), [...thirds, half]));

  expect([shareOf(standing, 'anna'), shareOf(standing, 'boris')]).toEqual([10_000, 51]);
});

test('a share of zero owes nothing, however little is left', () => {
  expect(dueFrom(standingOf(billOf([{ price: 50 }])), 'anna', 'share')).toBe(0);
});

test('what nobody has claimed leaves out claims and even parts', () => {
  const bill = play(billOf([{ price: 90_000 }]), [
    { run: claim, userId: 'anna', line: 0, wish: third },
    { run: takeEvenParts, userId: 'boris', wish: { parts: 4, take: 1 } },
  ]);
  expect(unclaimedSum(standingOf(bill))).toBe(45_000);
});

test('cash for the table goes first to what nobody has claimed', () => {
  const bill = play(billOf([{ price: 90_000 }]), [
    { run: takeEvenParts, userId: 'anna', wish: { parts: 3, take: 2 } },
    { run: takeCash, amount: 30_000 },
  ]);
  expect(unclaimedSum(standingOf(bill))).toBe(0);
});

test("the last payer's sum shows its odd kopeck as a term of its own", () => {
  const thirds = MEMBERS.slice(0, 3).map((userId) => ({
    run: claim,
    userId,
    line: 0,
    wish: third,
  }));
  const bill = payInTurn(play(billOf([{ price: 10_000 }]), thirds), ['anna', 'boris']);

  expect(breakdownOf(standingOf(bill), 'vera')).toMatchObject({
    dishes: [{ amount: 3333 }],
    rounding: 1,
    due: 3334,
  });
});

test('a line reads as units when its fraction is whole units, and otherwise as a part', () => {
  const bill = play(
    billOf([
      { price: 100, qty: 6 },
      { price: 100, qty: 2 },
    ]),
    [
      { run: claim, userId: 'anna', line: 0, wish: third },
      { run: claim, userId: 'boris', line: 1, wish: third },
    ],
  );

  expect(lineStatuses(bill, standingOf(bill), 'anna').map(({ note }) => note)).toEqual([
    { kind: 'partly_mine', helping: { units: 2 } },
    { kind: 'partly_left', helping: { part: '2/3' } },
  ]);
});
