import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Notice } from '../../../src/components';
import { useDevice } from '../../../src/hooks/services';

/** Offers pushes while they are not allowed. Without a channel there would be none to show. */
export function PushPermission(): ReactElement | null {
  const { t } = useTranslation();
  const { notifier, pushChannel } = useDevice();
  // A query, so that it is read again on coming back from the phone's settings.
  const { data: access, refetch } = useQuery({
    queryKey: ['notifier-access'],
    queryFn: () => notifier.access(),
    enabled: pushChannel !== undefined,
    networkMode: 'always',
    staleTime: 0,
  });
  if (!access || access === 'granted') return null;

  const action =
    access === 'askable'
      ? { label: t('inbox.push.allow'), onPress: () => notifier.ask().then(() => refetch()) }
      : { label: t('common.openSettings'), onPress: () => Linking.openSettings() };
  return <Notice icon="bell-off" text={t('inbox.push.why')} action={action} />;
}
