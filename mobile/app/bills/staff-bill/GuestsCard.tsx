import type { Member } from '@samobranka/core/contract/bills';
import { staffBillRoutes, type StaffBill } from '@samobranka/core/contract/staff-bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceSheet, SectionTitle, Stack } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { MemberRow } from '../MemberRow';

const hasUnpaidClaims = (member: Member): boolean => member.share > 0;

export function GuestsCard({ bill }: { bill: StaffBill }): ReactElement | null {
  const { t } = useTranslation();
  const [releasing, setReleasing] = useState(false);
  const release = useWrite(staffBillRoutes.releaseClaims);
  const claimants = bill.members.filter(hasUnpaidClaims);
  if (bill.members.length === 0) return null;

  return (
    <Card>
      <SectionTitle title={t('bills.members')} />
      <Stack gap="s" role="list">
        {bill.members.map((member, index) => (
          <MemberRow key={member.userId} memberIndex={index} {...member} />
        ))}
      </Stack>
      {claimants.length > 0 && bill.state !== 'closed' && (
        <Button
          variant="secondary"
          compact
          needsNetwork
          label={t('bills.staff.release')}
          loading={release.isPending}
          onPress={() => setReleasing(true)}
        />
      )}
      <ChoiceSheet
        open={releasing}
        onClose={() => setReleasing(false)}
        title={t('bills.staff.release')}
        subtitle={t('bills.staff.releaseHint')}
        options={claimants.map(({ userId, displayName, share }) => ({
          value: userId,
          label: displayName,
          hint: formatRoubles(share),
        }))}
        value={null}
        onChange={(userId) => release.mutate({ params: { id: bill.id, userId } })}
      />
    </Card>
  );
}
