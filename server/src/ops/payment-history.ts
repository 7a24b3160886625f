import { formatRoubles } from '@samobranka/core/rules/money';
import type { RefundRow } from '../db/tables/payments';
import type { PaymentRecord } from '../modules/payments/payment-view';

type Happening = [at: Date | null, what: string];

function details(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(', ');
}

function refundHistory(refund: RefundRow): Happening[] {
  const { cause, reason, madeBy, state, attempt, providerRef, failureReason } = refund;
  const lastTry = details(`attempt ${attempt}`, providerRef, failureReason);
  const request = details(cause, reason && JSON.stringify(reason), madeBy && `by ${madeBy}`);
  return [
    [refund.createdAt, `refund requested: ${request}`],
    [refund.finishedAt, `refund ${state}: ${lastTry}`],
    [refund.checkAt, `refund to be checked next: ${lastTry}`],
  ];
}

export function describePayment({ payment, venue, refund }: PaymentRecord): string {
  const history: Happening[] = [
    [payment.createdAt, 'created'],
    [payment.authorisedAt, 'authorised, capture asked for'],
    [payment.capturedAt, `captured, points earned: ${payment.pointsEarned}`],
    [payment.failedAt, `failed: ${payment.failureReason}`],
    [payment.checkAt, 'to be checked next'],
    ...(refund ? refundHistory(refund) : []),
  ];
  return [
    `Payment   ${payment.id}, ${payment.state}`,
    `For       ${payment.targetType} ${payment.targetId}`,
    `Venue     ${venue.id}, ${venue.name}`,
    `Payer     ${payment.userId ?? 'deleted'}`,
    `Subtotal  ${formatRoubles(payment.subtotal)}`,
    `Points    ${payment.pointsUsed}`,
    `Tip       ${formatRoubles(payment.tip)}`,
    `Charge    ${formatRoubles(payment.amount + payment.tip)}, ${payment.method}`,
    `Service   ${details(payment.providerRef, payment.providerStatus) || 'no record'}`,
    '',
    ...history.flatMap(([at, what]) => (at ? [`${at.toISOString()}  ${what}`] : [])),
  ].join('\n');
}
