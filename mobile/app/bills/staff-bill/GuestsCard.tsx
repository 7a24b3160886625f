import type { Member } from '@samobranka/core/contract/bills';
import { staffBillRoutes, type StaffBill } from '@samobranka/core/contract/staff-bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  RowGroup,
  SectionTitle,
  Sheet,
  Stack,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { MemberRow } from '../MemberRow';
import { memberName } from '../wording';

const hasUnpaidClaims = (member: Member): boolean => member.share > 0;

interface ClaimantRowProps {
  bill: StaffBill;
  member: Member;
  onRelease: (userId: string) => void;
}

function ClaimantRow({ bill, member, onRelease }: ClaimantRowProps): ReactElement {
  const { t } = useTranslation();
  const name = memberName(t, bill, member.userId);
  return (
    <ListRow
      leading={<Avatar name={name} seat={bill.members.indexOf(member)} />}
      title={name}
      subtitle={formatRoubles(member.share)}
      trailing={
        <Button
          variant="secondary"
          compact
          needsNetwork
          label={t('bills.staff.releaseAction')}
          aria-label={t('bills.staff.releaseOf', { name })}
          onPress={() => onRelease(member.userId)}
        />
      }
    />
  );
}

export function GuestsCard({ bill }: { bill: StaffBill }): ReactElement | null {
  const { t } = useTranslation();
  const [releasing, setReleasing] = useState(false);
  const release = useWrite(staffBillRoutes.releaseClaims);
  const claimants = bill.members.filter(hasUnpaidClaims);
  if (bill.members.length === 0) return null;

  function releaseClaims(userId: string): void {
    setReleasing(false);
    release.mutate({ params: { id: bill.id, userId } });
  }

  return (
    <Card>
      <SectionTitle title={t('bills.members')} />
      <Stack>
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
      </Stack>
      <Sheet
        open={releasing}
        onClose={() => setReleasing(false)}
        title={t('bills.staff.release')}
        subtitle={t('bills.staff.releaseHint')}
      >
        {claimants.length > 0 && (
          <RowGroup>
            {claimants.map((member) => (
              <ClaimantRow
                key={member.userId}
                bill={bill}
                member={member}
                onRelease={releaseClaims}
              />
            ))}
          </RowGroup>
        )}
      </Sheet>
    </Card>
  );
}
