import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { EmptyState } from './EmptyState';

interface FailureProps {
  message?: string;
  onRetry: () => unknown;
}

/** Stands in place of what could not be loaded. */
export function Failure({ message, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  return (
    <EmptyState
      illustration={online ? 'friedEgg' : 'antenna'}
      title={t(online ? 'common.failed' : 'common.offline.title')}
      text={online ? message : t('common.offline.text')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
