import { reportRoutes } from '@samobranka/core/contract/reports';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '../../src/components';
import { useRead } from '../../src/hooks/requests';

export function TodayTakings(): ReactElement {
  const { t } = useTranslation();
  const today = useRead(reportRoutes.today, {}).data;
  return (
    <Text variant="caption" tabular>
      {today
        ? t('reports.today', {
            takings: formatRoubles(today.takings),
            tips: formatRoubles(today.tips),
          })
        : t('common.today')}
    </Text>
  );
}
