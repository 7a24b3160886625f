import { useNavigation } from '@react-navigation/native';
import { inboxRoutes } from '@samobranka/core/contract/inbox';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../../src/components';
import { useRead } from '../../../src/hooks/requests';

export function InboxButton(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const unread = useRead(inboxRoutes.unread, {}, { keepOffline: true }).data?.count ?? 0;
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? t('inbox.withUnread', { unread }) : t('inbox.title')}
      count={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
