import type { Bill } from '@samobranka/core/contract/bills';
import { isTableNumber } from '@samobranka/core/rules/bills';
import type { TFunction } from 'i18next';

export function tableTitle(t: TFunction, table: string): string {
  return isTableNumber(table) ? t('bills.table', { table }) : table;
}

export function memberName(
  t: TFunction,
  bill: Pick<Bill, 'members'>,
  userId: string | null,
): string {
  return bill.members.find((member) => member.userId === userId)?.displayName || t('bills.guest');
}
