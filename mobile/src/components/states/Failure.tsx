import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOnline } from '../../hooks/useOnline';
import { Button, type ButtonProps } from '../controls/Button';
import { Card } from '../layout/Card';
import { ListRow } from '../layout/ListRow';
import { Illustration } from '../pictures/Illustration';
import { EmptyState } from './EmptyState';

interface FailureProps {
  message?: string;
  /** Renders a short card, for a section of a page or a sheet. */
  compact?: boolean;
  onRetry: () => unknown;
}

/** Starts each sentence on its own line, so that short text wraps between sentences. */
function breakSentences(message?: string): string | undefined {
  return message?.replace(/([.!?]) (?=[A-ZА-ЯЁ])/g, '$1\n');
}

/** Stands in place of what could not be loaded. */
export function Failure({ message, compact, onRetry }: FailureProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const illustration = online ? 'friedEgg' : 'antenna';
  const title = t(online ? 'common.failed' : 'common.offline.title');
  const text = online ? breakSentences(message) : t('common.offline.text');
  const retry: ButtonProps = { label: t('common.retry'), icon: 'refresh-cw', onPress: onRetry };

  if (!compact) {
    return <EmptyState illustration={illustration} title={title} text={text} action={retry} />;
  }
  return (
    <Card>
      <ListRow
        leading={<Illustration name={illustration} size={40} />}
        title={title}
        subtitle={text}
      />
      <Button variant="secondary" compact {...retry} />
    </Card>
  );
}
