import { paymentRoutes, type VenuePayment } from '@samobranka/core/contract/payments';
import { canChart, reportRoutes } from '@samobranka/core/contract/reports';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, CardBones, Page, PagedList } from '../../../src/components';
import { usePages, useRead } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';
import { useMe } from '../../../src/hooks/useMe';
import { PaymentCard } from './PaymentCard';
import { PeriodSwitch } from './PeriodSwitch';
import { RefundSheet } from './RefundSheet';
import { Summary } from './Summary';
import { usePeriod } from './usePeriod';
import { useStatement } from './useStatement';

export function MoneyScreen(): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const venue = useMe().data?.venue;
  const choice = usePeriod();
  const { period } = choice;
  const payments = usePages(paymentRoutes.ofVenue, { query: period });
  const takings = useRead(reportRoutes.takings, { query: period }, { enabled: canChart(period) });
  const statement = useStatement();
  const [refunding, setRefunding] = useState<VenuePayment | null>(null);
  // The list says why nothing loads; the summary need not say it again.
  const listFailed = !payments.data && !payments.isFetching;

  return (
    <Page title={t('reports.title')} subtitle={venue?.name} header={<PeriodSwitch {...choice} />}>
      <PagedList
        query={payments}
        header={!listFailed && <Summary period={period} query={takings} />}
        headerQueries={canChart(period) ? [takings] : []}
        sectionOf={() => t('reports.payments')}
        row={(payment) => <PaymentCard payment={payment} onRefund={() => setRefunding(payment)} />}
        skeleton={<CardBones count={2} />}
        empty={{
          illustration: 'coin',
          title: t('reports.noPayments', { period: format.period(period.from, period.to) }),
          text: t('reports.noPaymentsHint'),
        }}
      />
      <BottomAction
        icon="download"
        label={t('reports.statement')}
        loading={statement.isPending}
        onPress={() => statement.mutate(period)}
      />
      {refunding && <RefundSheet payment={refunding} onClose={() => setRefunding(null)} />}
    </Page>
  );
}
