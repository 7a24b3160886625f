import { MAX_BILL_MEMBERS } from '@samobranka/core/contract/bills';
import { MAX_KOPECKS } from '@samobranka/core/contract/common';
import { MAX_BILL_LINES } from '@samobranka/core/contract/staff-bills';
import type { BillState } from '@samobranka/core/rules/bills';
import { formatRoubles, type Kopecks } from '@samobranka/core/rules/money';
import { Refusal } from '../../refusal';

const brokenRule = (code: string, ru: string, en: string): Refusal =>
  new Refusal(409, code, { ru, en });

export function requireUnclosed({ state }: { state: BillState }): void {
  if (state === 'closed') throw brokenRule('bill_closed', 'Счёт уже закрыт', 'This bill is closed');
}

export function requireUnpaid(bill: { state: BillState }): void {
  requireUnclosed(bill);
  if (bill.state === 'paid') throw alreadyPaid();
}

export const wrongCode = (): Refusal =>
  new Refusal(404, 'wrong_code', {
    ru: 'Здесь нет счёта с таким кодом. Сверьте цифры с официантом',
    en: 'No bill here has that code. Check it with your waiter',
  });

export const staleInvitation = (): Refusal =>
  new Refusal(404, 'not_found', {
    ru: 'Этот QR-код больше не действует. Попросите у официанта новый',
    en: 'This QR code no longer works. Ask your waiter for a new one',
  });

export const alreadyPaid = (): Refusal =>
  brokenRule('already_paid', 'Уже оплачено', 'Already paid');

export const beingPaid = (): Refusal =>
  brokenRule(
    'already_paid',
    'Уже оплачено другим гостем: ждём ответа его банка',
    'Already paid by another guest: we are waiting for their bank',
  );

export const nothingClaimed = (): Refusal =>
  brokenRule('nothing_to_pay', 'Сначала выберите, за что платите', 'First choose what to pay for');

export const alreadyClaimed = (): Refusal =>
  brokenRule('already_claimed', 'Это уже выбрал другой гость', 'Another guest has claimed that');

export const splitFixed = (parts: number): Refusal =>
  brokenRule(
    'split_fixed',
    `Счёт уже делят поровну, число частей: ${parts}`,
    `The bill is already being split ${parts} ways`,
  );

export const tableFull = (): Refusal =>
  brokenRule(
    'too_many_members',
    `Один счёт могут делить не больше ${MAX_BILL_MEMBERS} гостей`,
    `At most ${MAX_BILL_MEMBERS} guests can share one bill`,
  );

export const takesNoPayments = (): Refusal =>
  brokenRule(
    'venue_is_listing',
    'Заведение сейчас не принимает оплату онлайн',
    'The venue is not taking online payments now',
  );

export const billTooLarge = (): Refusal =>
  brokenRule(
    'bill_too_large',
    `В счёте может быть до ${MAX_BILL_LINES} позиций на сумму до ${formatRoubles(MAX_KOPECKS)}`,
    `A bill holds up to ${MAX_BILL_LINES} lines worth up to ${formatRoubles(MAX_KOPECKS)}`,
  );

export const idTaken = (): Refusal =>
  brokenRule(
    'id_taken',
    'Это уже записано с другими данными. Обновите экран',
    'That is already recorded with other details. Refresh and check',
  );

export const linePaidFor = (): Refusal =>
  brokenRule(
    'already_paid',
    'За эту позицию уже платят или заплатили, её нельзя изменить',
    'Some of this line is paid or being paid, so it cannot change',
  );

export const lastLine = (): Refusal =>
  brokenRule(
    'last_line',
    'Это последняя позиция. Если счёт не нужен, отмените его',
    'This is the last line. Void the bill if it is not needed',
  );

export const totalBelowMoney = (money: Kopecks): Refusal =>
  brokenRule(
    'total_too_small',
    `Счёт не может стать меньше ${formatRoubles(money)}: столько уже внесено или оплачивается`,
    `The total cannot fall below the ${formatRoubles(money)} that is paid or being paid`,
  );

export const moreThanFree = (free: Kopecks): Refusal =>
  brokenRule(
    'amount_too_large',
    `Можно внести не больше ${formatRoubles(free)}`,
    `At most ${formatRoubles(free)} can be recorded`,
  );

export const settlementReliedOn = (): Refusal =>
  brokenRule(
    'settlement_relied_on',
    'Эту оплату уже не отменить: её учли в сумме, которую платит другой гость',
    "This can no longer be undone: it has made another guest's payment smaller",
  );

export const paymentPastEnding = (): Refusal =>
  brokenRule(
    'already_paid',
    'Банк уже подтвердил эту оплату, её нельзя прервать',
    'The bank has approved this payment, so it cannot be ended',
  );

export const notReadyToClose = (): Refusal =>
  brokenRule(
    'cannot_close',
    'Закрыть можно оплаченный счёт, а отменить — тот, по которому никто не платил',
    'Only a paid bill can be closed, and only one that nobody is paying or has paid can be voided',
  );
