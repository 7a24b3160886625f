import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { HintCard } from '../HintCard';

export function VerificationHint(): ReactElement {
  const { t } = useTranslation();
  return (
    <HintCard
      illustration="key"
      title={t('team.application.next')}
      text={t('team.application.check')}
    />
  );
}
