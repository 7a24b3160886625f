import {
  canChart,
  reportRoutes,
  type Period,
  type Takings,
} from '@samobranka/core/contract/reports';
import { formatRoubles, groupDigits } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Card,
  CardBones,
  Divider,
  Loaded,
  Money,
  MoneyRow,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../src/components';
import { useRead } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { TakingsChart } from './TakingsChart';

function Sources({ takings }: { takings: Takings }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <MoneyRow label={t('reports.card')} amount={takings.card} />
      <MoneyRow label={t('reports.tips')} amount={takings.tips} />
      <MoneyRow label={t('reports.payout')} amount={takings.payout} variant="subheading" />
      {takings.refunded > 0 && (
        <Text variant="caption">
          {t('reports.lessRefunds', { amount: formatRoubles(takings.refunded) })}
        </Text>
      )}
      <Divider />
      <MoneyRow label={t('reports.cash')} amount={takings.cash} />
      <MoneyRow label={t('reports.terminal')} amount={takings.terminal} />
    </Card>
  );
}

function Tips({ takings }: { takings: Takings }): ReactElement | null {
  const { t } = useTranslation();
  if (takings.tipsByStaff.length === 0) return null;
  return (
    <Card aria-label={t('reports.tipsByStaff')}>
      <SectionTitle title={t('reports.tipsByStaff')} />
      {takings.tipsByStaff.map(({ id, name, tips }) => (
        <MoneyRow key={id ?? 'team'} label={name ?? t('reports.wholeTeam')} amount={tips} />
      ))}
    </Card>
  );
}

function Points({ takings }: { takings: Takings }): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Row align="flex-start">
        {(['pointsGiven', 'pointsSpent'] as const).map((figure) => (
          <Stack key={figure} gap="none" grow accessible>
            <Text variant="caption">{t(`reports.${figure}`)}</Text>
            <Text variant="heading" tabular>
              {groupDigits(takings[figure])}
            </Text>
          </Stack>
        ))}
      </Row>
    </Card>
  );
}

export function Summary({ period }: { period: Period }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const enabled = canChart(period);
  const query = useRead(reportRoutes.takings, { query: period }, { enabled });
  if (!enabled) return <Text tone="quiet">{t('reports.tooLong')}</Text>;

  return (
    <Loaded query={query} skeleton={<CardBones count={2} lines={5} />} inline>
      {(takings) => (
        <>
          <Card gap="xs">
            <Text variant="caption">
              {t('reports.takingsFor', { period: format.period(period.from, period.to) })}
            </Text>
            <Money amount={takings.takings} variant="title" />
            <TakingsChart key={period.from + period.to} days={takings.days} />
          </Card>
          <Sources takings={takings} />
          <Tips takings={takings} />
          <Points takings={takings} />
        </>
      )}
    </Loaded>
  );
}
