import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Page, PagedList } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import type { ScreenProps } from '../../navigation/params';
import { EntryCard, EntrySkeleton } from './EntryCard';
import { PushPermission } from './PushPermission';
import { useInbox } from './useInbox';
import { useOpenEntry } from './useOpenEntry';

export function InboxScreen({ navigation }: ScreenProps<'Inbox'>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { entries, isNew } = useInbox();
  const open = useOpenEntry();

  return (
    <Page
      title={t('inbox.title')}
      actions={
        <IconButton
          icon="sliders"
          label={t('inbox.settings.title')}
          onPress={() => navigation.navigate('NotificationSettings')}
        />
      }
    >
      <PagedList
        query={entries}
        footer={<PushPermission />}
        sectionOf={(entry) => format.day(entry.createdAt)}
        row={(entry) => (
          <EntryCard
            entry={entry}
            time={format.time(entry.createdAt)}
            isNew={isNew(entry)}
            onPress={() => open(entry)}
          />
        )}
        skeleton={<EntrySkeleton />}
        empty={{
          illustration: 'bell',
          title: t('inbox.empty.title'),
          text: t('inbox.empty.text'),
          action: {
            label: t('discovery.findVenue'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Discover' }),
          },
        }}
      />
    </Page>
  );
}
