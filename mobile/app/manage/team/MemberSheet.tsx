import { teamRoutes, type Member } from '@samobranka/core/contract/team';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MainAction, Sheet, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';
import { useOnline } from '../../../src/hooks/useOnline';
import { RoleChoice } from './RoleChoice';

interface MemberSheetProps {
  member: Member;
  isLastManager: boolean;
  onClose: () => void;
}

export function MemberSheet({ member, isLastManager, onClose }: MemberSheetProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useConfirm();
  const isMe = useMe().data?.id === member.id;
  const changeRole = useWrite(teamRoutes.changeRole, { refreshes: ['me'] });
  const remove = useWrite(teamRoutes.remove, { refreshes: ['me'], onSuccess: onClose });
  const params = { id: member.id };
  const contact = formatPhone(member.contact);

  async function chooseRole(isManager: boolean): Promise<void> {
    if (isManager === member.isManager) return;
    if (isMe && !(await confirm(t('team.stepDown', { returnObjects: true })))) return;
    changeRole.mutate({ params, body: { isManager } });
  }

  async function askToRemove(): Promise<void> {
    const agreed = await confirm({
      title: t('team.remove.question'),
      text: t('team.remove.text', { name: member.displayName || contact }),
      confirmLabel: t('team.remove.confirm'),
      danger: true,
    });
    if (agreed) remove.mutate({ params });
  }

  return (
    <Sheet
      open
      title={member.displayName || t('team.notSignedIn')}
      subtitle={contact}
      onClose={onClose}
    >
      <RoleChoice
        isManager={member.isManager}
        disabled={isLastManager || !online || changeRole.isPending}
        onChange={chooseRole}
      />
      <MainAction
        variant="danger"
        label={t('team.remove.action')}
        blockedBy={isLastManager && t('team.lastManager')}
        loading={remove.isPending}
        onPress={askToRemove}
      />
    </Sheet>
  );
}
