import { teamRoutes } from '@samobranka/core/contract/team';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import type { VenueProps } from '../form/SettingsPage';

export function LeaveTeamRow({ venue }: VenueProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const confirm = useConfirm();
  const leave = useWrite(teamRoutes.leave, { refreshes: ['me'] });

  async function askToLeave(): Promise<void> {
    const agreed = await confirm({
      title: t('team.leave.question'),
      text: t('team.leave.text', { venue: venue.name }),
      confirmLabel: t('team.leave.confirm'),
      danger: true,
    });
    if (agreed) leave.mutate({});
  }

  return (
    <ListRow
      icon="log-out"
      tone="bad"
      title={t('team.leave.action')}
      disabled={!online || leave.isPending}
      onPress={askToLeave}
    />
  );
}
