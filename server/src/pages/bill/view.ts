import type { Bill, ClaimWish } from '@samobranka/core/contract/bills';
import type { Payment, ReceiptLine } from '@samobranka/core/contract/payments';
import { standingOf, type LineStanding } from '@samobranka/core/rules/bill-standing';
import { awaitsMoney, contributed, isTableNumber } from '@samobranka/core/rules/bills';
import { grantClaim } from '@samobranka/core/rules/claims';
import {
  formatPart,
  lineStatuses,
  lineTitle,
  type LineStatus,
} from '@samobranka/core/rules/line-status';
import { formatRoubles, totalOf, type Kopecks } from '@samobranka/core/rules/money';
import { classifyAdjustment, formatReceiptLine } from '@samobranka/core/rules/receipt-lines';
import { unclaimedSum } from '@samobranka/core/rules/shares';
import { venueDate, venueTime } from '@samobranka/core/rules/time';
import type { Words } from './words';

const SHARED_AMONG = [2, 3, 4, 5, 6];
const MOST_UNITS_OFFERED = 12;
/** The number of `.avatar` colours in bill.css. */
const AVATAR_COLOR_COUNT = 6;

export interface SumRow {
  label: string;
  amount: string;
}

interface Offer {
  label: string;
  wish: ClaimWish;
}

interface BillView {
  id: string;
  title: string;
  venue: string;
  /** Null while it awaits money. */
  ending: string | null;
  sums: { total: Kopecks; paid: Kopecks };
  total: string;
  unpaid: string;
  dishes: (SumRow & Pick<LineStatus, 'id' | 'mark'> & { note: string; offers: Offer[] })[];
  members: (SumRow & { state: string; initial: string; colorIndex: number })[];
  others: SumRow[];
}

/** Leaves out the sums that are zero. */
function sumRows(...sums: [label: string, amount: Kopecks][]): SumRow[] {
  return sums.flatMap(([label, amount]) =>
    amount ? [{ label, amount: formatRoubles(amount) }] : [],
  );
}

export function purchaseRows(
  { lines, adjustment, tip }: { lines: ReceiptLine[]; adjustment: Kopecks; tip: Kopecks },
  words: Words,
): SumRow[] {
  return sumRows(
    ...lines.map((line): [string, Kopecks] => [formatReceiptLine(line), line.amount]),
    [words.adjustment[classifyAdjustment(adjustment)], adjustment],
    [words.tip, tip],
  );
}

function noteOn({ note, qty }: LineStatus, bill: Bill, words: Words): string {
  if (note.kind === 'claimed') {
    const holders = bill.members.filter(({ userId }) => note.userIds.includes(userId));
    return words.claimedBy(holders.map((member) => member.displayName));
  }
  if (!('helping' in note)) return words.note[note.kind];
  const { helping } = note;
  const much = 'units' in helping ? words.outOf(helping.units, qty) : formatPart(helping.part);
  return `${words.note[note.kind]}: ${much}`;
}

function offersOn(dish: LineStanding, userId: string, words: Words): Offer[] {
  const { qty } = dish.line;
  const units = Array.from({ length: Math.min(qty - 1, MOST_UNITS_OFFERED) }, (_, at) => ({
    label: words.outOf(at + 1, qty),
    wish: { numerator: at + 1, denominator: qty },
  }));
  const shares = SHARED_AMONG.filter((among) => qty % among !== 0).map((denominator) => ({
    label: `1/${denominator}`,
    wish: { numerator: 1, denominator },
  }));
  const offers: Offer[] = [...units, ...shares, { label: words.theRest, wish: { rest: true } }];
  return offers.filter(({ wish }) => grantClaim(dish, userId, wish));
}

export function billView(bill: Bill, userId: string, words: Words): BillView {
  const standing = standingOf(bill);
  const offers = standing.lines.map((dish) => offersOn(dish, userId, words));
  const forTable = bill.contributions.filter((money) => !money.userId);
  return {
    id: bill.id,
    title: isTableNumber(bill.table) ? `${words.table} ${bill.table}` : bill.table,
    venue: bill.venue.name,
    ending: awaitsMoney(bill.state) ? null : words[bill.paidAt ? 'billPaid' : 'billVoided'],
    sums: { total: bill.total, paid: bill.total - bill.unpaid },
    total: formatRoubles(bill.total),
    unpaid: formatRoubles(bill.unpaid),
    dishes: lineStatuses(bill, standing, userId).map((line, at) => ({
      id: line.id,
      mark: line.mark,
      label: lineTitle(line),
      amount: formatRoubles(totalOf([line])),
      note: noteOn(line, bill, words),
      offers: offers[at] ?? [],
    })),
    members: bill.members.flatMap((member, index) => {
      const label = member.userId === userId ? words.you : member.displayName;
      const [initial = '?'] = member.displayName.toUpperCase();
      const states = (['paid', 'reserved', 'share'] as const).filter((state) => member[state] > 0);
      return (states.length > 0 ? states : (['share'] as const)).map((state) => ({
        label,
        state,
        initial,
        colorIndex: index % AVATAR_COLOR_COUNT,
        amount: formatRoubles(member[state]),
      }));
    }),
    others: sumRows(
      [words.paidForTable, contributed(forTable, 'paid')],
      [words.unclaimed, unclaimedSum(standing)],
    ),
  };
}

export function receiptView(
  payment: Payment,
  words: Words,
): { title: string; when: string; rows: SumRow[]; total: string } {
  const paidAt = payment.capturedAt ?? payment.createdAt;
  const offset = payment.venue.utcOffsetMinutes;
  return {
    title: payment.refund ? words.refunded : words.thanks,
    when: `${venueDate(paidAt, offset).split('-').reverse().join('.')}, ${venueTime(paidAt, offset)}`,
    rows: purchaseRows(payment, words),
    total: formatRoubles(payment.total),
  };
}
