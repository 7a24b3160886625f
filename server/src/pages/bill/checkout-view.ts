import { MAX_BILL_MEMBERS, type Bill } from '@samobranka/core/contract/bills';
import type { PaymentRequest } from '@samobranka/core/contract/checkout';
import { standingOf, type Standing } from '@samobranka/core/rules/bill-standing';
import { formatRoubles, parseRoubles, sum, type Kopecks } from '@samobranka/core/rules/money';
import { cardCharge } from '@samobranka/core/rules/points';
import { evenOffer, worthOfParts, type EvenOffer } from '@samobranka/core/rules/share-breakdown';
import { dueFrom, portionsFor, toReceiptLine } from '@samobranka/core/rules/shares';
import { percentTip, TIP_PERCENTS, tipNeedsConfirming } from '@samobranka/core/rules/tips';
import { z } from 'zod';
import { purchaseRows, type SumRow } from './view';
import type { Words } from './words';

/** What the visitor has picked on the page, which is stored nowhere. */
export const pageChoices = z.object({
  way: z.enum(['dishes', 'evenly', 'all']).catch('dishes'),
  tip: z.string().catch('0'),
  ownTip: z.string().catch(''),
});
type PageChoices = z.output<typeof pageChoices>;

interface CheckoutView {
  way: PageChoices['way'];
  tipPercents: readonly number[];
  even: EvenOffer & { amount: string; partAmount: string; mostParts: number };
  /** The visitor's own payment that is under way. */
  underWayId: string | undefined;
  warning: string | null;
  rows: SumRow[];
  total: string;
  blockedBy: string | null;
  question: string | null;
  request: Pick<PaymentRequest, 'target' | 'tip' | 'expectedTotal'>;
}

/** Null when the typed sum cannot be read. */
function tipOn(subtotal: Kopecks, { tip, ownTip }: PageChoices): Kopecks | null {
  const percent = TIP_PERCENTS.find((offered) => String(offered) === tip);
  return percent === undefined ? parseRoubles(ownTip.trim() || '0') : percentTip(subtotal, percent);
}

function obstacle(
  standing: Standing,
  subtotal: Kopecks,
  tip: Kopecks | null,
): 'underWay' | 'chooseFirst' | 'badTip' | null {
  if (subtotal === 0)
    return standing.free === 0 && standing.reserved > 0 ? 'underWay' : 'chooseFirst';
  return tip === null ? 'badTip' : null;
}

export function checkoutView(
  bill: Bill,
  userId: string,
  choices: PageChoices,
  words: Words,
): CheckoutView {
  const standing = standingOf(bill);
  const everything = choices.way === 'all';
  const scope = everything ? 'all' : 'share';
  const subtotal = dueFrom(standing, userId, scope);
  const typedTip = tipOn(subtotal, choices);
  const tip = typedTip ?? 0;
  const expectedTotal = cardCharge({ subtotal, pointsUsed: 0, tip });

  const lines = portionsFor(standing, { userId, everything }).map(toReceiptLine);
  const adjustment = subtotal - sum(lines.map((line) => line.amount));
  const treated = bill.members.filter((member) => member.userId !== userId && member.share > 0);
  const even = evenOffer(standing, userId, Math.max(bill.members.length, 2));
  const blockedBy = obstacle(standing, subtotal, typedTip);

  return {
    way: choices.way,
    tipPercents: TIP_PERCENTS,
    even: {
      ...even,
      amount: formatRoubles(even.pool),
      partAmount: formatRoubles(worthOfParts(standing, { take: 1, parts: even.parts })),
      mostParts: MAX_BILL_MEMBERS,
    },
    underWayId: bill.contributions.find(
      (money) => money.userId === userId && money.state === 'reserved',
    )?.id,
    warning:
      everything && treated.length > 0
        ? words.treating(treated.map((member) => member.displayName))
        : null,
    rows: subtotal > 0 ? purchaseRows({ lines, adjustment, tip }, words) : [],
    total: formatRoubles(expectedTotal),
    blockedBy: blockedBy && words[blockedBy],
    question: tipNeedsConfirming(tip, subtotal) ? words.largeTip(formatRoubles(tip)) : null,
    request: { target: { type: 'bill', id: bill.id, scope }, tip, expectedTotal },
  };
}
