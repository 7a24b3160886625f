import { canChart, type Period, type Takings } from '@samobranka/core/contract/reports';
import { formatRoubles, groupDigits } from '@samobranka/core/rules/money';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Bone,
  Card,
  Divider,
  Loaded,
  Money,
  MoneyRow,
  Notice,
  Row,
  SectionTitle,
  Stack,
  Text,
} from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { TakingsChart, TakingsChartSkeleton } from './TakingsChart';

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

function SummarySkeleton(): ReactElement {
  return (
    <>
      <Card gap="m">
        <Bone width="45%" />
        <Bone width="55%" height={28} />
        <TakingsChartSkeleton />
        <Bone height={40} />
      </Card>
      <Card gap="l">
        {Array.from({ length: 4 }, (_, index) => (
          <Row key={index} justify="space-between">
            <Bone width="40%" />
            <Bone width="20%" />
          </Row>
        ))}
      </Card>
    </>
  );
}

function hasActivity({ takings, tips, refunded, pointsSpent }: Takings): boolean {
  return [takings, tips, refunded, pointsSpent].some((amount) => amount !== 0);
}

interface SummaryProps {
  period: Period;
  query: UseQueryResult<Takings>;
}

export function Summary({ period, query }: SummaryProps): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  if (!canChart(period)) return <Notice tone="neutral" text={t('reports.tooLong')} />;
  if (query.data && !hasActivity(query.data)) return null;

  return (
    <Loaded query={query} skeleton={<SummarySkeleton />} inline>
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
