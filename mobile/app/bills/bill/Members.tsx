import { contributed } from '@samobranka/core/rules/bills';
import { sumsOf, unclaimedSum } from '@samobranka/core/rules/shares';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, MoneyRow, Stack } from '../../../src/components';
import { MemberRow } from '../MemberRow';
import type { Seat } from './useBill';

export function Members({ seat: { bill, standing, userId } }: { seat: Seat }): ReactElement {
  const { t } = useTranslation();
  const unclaimed = unclaimedSum(standing);
  const unnamed = contributed(
    bill.contributions.filter((money) => !money.userId),
    'paid',
  );
  return (
    <Card>
      <Stack gap="s" role="list" aria-label={t('bills.members')}>
        {bill.members.map((member, index) => (
          <MemberRow
            key={member.userId}
            displayName={member.displayName}
            memberIndex={index}
            isMe={member.userId === userId}
            {...sumsOf(bill, standing, member.userId)}
          />
        ))}
      </Stack>
      {unnamed + unclaimed > 0 && <Divider />}
      {unnamed > 0 && <MoneyRow tone="quiet" label={t('bills.paidForTable')} amount={unnamed} />}
      {unclaimed > 0 && <MoneyRow tone="quiet" label={t('bills.unclaimed')} amount={unclaimed} />}
    </Card>
  );
}
