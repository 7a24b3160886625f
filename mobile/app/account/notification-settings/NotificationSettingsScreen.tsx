import type { NotificationSettings, User } from '@samobranka/core/contract/accounts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Loaded,
  Page,
  RowGroup,
  RowGroupSkeleton,
  Scroll,
  SectionTitle,
  Stack,
  Switch,
  Text,
} from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import { useOnline } from '../../../src/hooks/useOnline';
import { PushPermission } from '../inbox/PushPermission';
import { useUpdateProfile } from '../useUpdateProfile';

function Setting({ name, user }: { name: keyof NotificationSettings; user: User }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const update = useUpdateProfile();
  const beingSaved = update.isPending ? update.variables.body.notifications?.[name] : undefined;
  return (
    <Switch
      label={t(`inbox.settings.${name}.label`)}
      hint={t(`inbox.settings.${name}.hint`)}
      value={beingSaved ?? user.notifications[name]}
      disabled={!online}
      onChange={(value) => update.mutate({ body: { notifications: { [name]: value } } })}
    />
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const me = useMe();
  return (
    <Page title={t('inbox.settings.title')}>
      <Loaded query={me} skeleton={<RowGroupSkeleton />}>
        {(user) => (
          <Scroll>
            <PushPermission />
            <Stack gap="xs">
              <SectionTitle title={t('inbox.settings.topics')} />
              <Text variant="caption">{t('inbox.settings.inboxKeepsAll')}</Text>
            </Stack>
            <RowGroup>
              <Setting name="bookings" user={user} />
              <Setting name="preorders" user={user} />
              <Setting name="payments" user={user} />
              <Setting name="posts" user={user} />
              {user.role === 'staff' && <Setting name="work" user={user} />}
            </RowGroup>
            <SectionTitle title={t('inbox.settings.closedApp')} />
            <RowGroup>
              <Setting name="mailOrSms" user={user} />
            </RowGroup>
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
