import { useNavigation } from '@react-navigation/native';
import type { User } from '@samobranka/core/contract/accounts';
import { formatPhone } from '@samobranka/core/rules/phone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Avatar,
  ListRow,
  Loaded,
  Page,
  Row,
  RowGroup,
  RowGroupSkeleton,
  Scroll,
  Stack,
  Text,
  useConfirm,
} from '../../../src/components';
import { useSession } from '../../../src/hooks/services';
import { useFormat } from '../../../src/hooks/useFormat';
import { useMe } from '../../../src/hooks/useMe';
import { VenueMembership } from '../../manage/VenueMembership';
import { InboxButton } from '../inbox/InboxButton';
import { useOpenConsent } from '../useOpenConsent';
import { useSignOut } from '../useSignOut';
import { NameRow } from './NameRow';
import { CityRow, LanguageRow, ThemeRow } from './preference-rows';

function Identity({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const since = useFormat().date(user.createdAt);
  return (
    <Row gap="m">
      <Avatar name={user.displayName} size={48} />
      <Stack gap="none" grow>
        <Text variant="heading" lines={1}>
          {user.displayName}
        </Text>
        <Text variant="caption" lines={1}>
          {t('account.profile.since', { since })}
        </Text>
      </Stack>
    </Row>
  );
}

function AboutMe({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <RowGroup gap="xs">
      <NameRow name={user.displayName} />
      <ListRow
        icon="phone"
        title={t('account.phone.row')}
        value={user.phone ? formatPhone(user.phone) : t('account.profile.add')}
        onPress={() => navigate('ChangeContact', { kind: 'phone' })}
      />
      <ListRow
        icon="mail"
        title={t('account.email.row')}
        value={user.email ?? t('account.profile.add')}
        onPress={() => navigate('ChangeContact', { kind: 'email' })}
      />
      <CityRow />
    </RowGroup>
  );
}

function Settings(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <RowGroup gap="xs">
      <ListRow
        icon="credit-card"
        title={t('account.profile.cards')}
        onPress={() => navigate('SavedCards')}
      />
      <ListRow
        icon="sliders"
        title={t('inbox.settings.title')}
        onPress={() => navigate('NotificationSettings')}
      />
      <LanguageRow />
      <ThemeRow />
      <ListRow
        icon="eye-off"
        title={t('reviews.hidden.title')}
        onPress={() => navigate('HiddenAuthors')}
      />
    </RowGroup>
  );
}

function MyData(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const confirm = useConfirm();
  const signOut = useSignOut();

  async function askToSignOut(): Promise<void> {
    if (await confirm(t('account.signOut', { returnObjects: true }))) signOut();
  }

  return (
    <RowGroup gap="xs">
      <ListRow icon="file-text" title={t('account.consent.title')} onPress={useOpenConsent()} />
      <ListRow icon="log-out" title={t('account.signOut.confirmLabel')} onPress={askToSignOut} />
      <ListRow
        icon="trash-2"
        tone="bad"
        title={t('account.erase.title')}
        onPress={() => navigate('DeleteData')}
      />
    </RowGroup>
  );
}

export function ProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const me = useMe();
  return (
    <Page
      title={t('common.tabs.Profile')}
      actions={<InboxButton />}
      header={me.data && <Identity user={me.data} />}
    >
      <Loaded query={me} skeleton={<RowGroupSkeleton leading={20} />}>
        {(user) => (
          <Scroll onRefresh={() => session.refresh('me', 'team')}>
            <AboutMe user={user} />
            <VenueMembership />
            <Settings />
            <MyData />
          </Scroll>
        )}
      </Loaded>
    </Page>
  );
}
