import { paymentRoutes, type VenuePayment } from '@samobranka/core/contract/payments';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, CardBones, Page, PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { PaymentCard } from './PaymentCard';
import { PeriodSwitch } from './PeriodSwitch';
import { RefundSheet } from './RefundSheet';
import { Summary } from './Summary';
import { usePeriod } from './usePeriod';
import { useStatement } from './useStatement';

export function MoneyScreen(): ReactElement {
  const { t } = useTranslation();
  const choice = usePeriod();
  const { period } = choice;
  const payments = usePages(paymentRoutes.ofVenue, { query: period });
  const statement = useStatement();
  const [refunding, setRefunding] = useState<VenuePayment | null>(null);
  // The list says why nothing loads; the summary need not say it again.
  const stuck = !payments.data && !payments.isFetching;

  return (
    <Page title={t('reports.title')} header={<PeriodSwitch {...choice} />}>
      <PagedList
        query={payments}
        header={!stuck && <Summary period={period} />}
        sectionOf={() => t('reports.payments')}
        row={(payment) => <PaymentCard payment={payment} onRefund={() => setRefunding(payment)} />}
        skeleton={<CardBones count={2} />}
        empty={{ title: t('reports.noPayments'), text: t('reports.noPaymentsHint') }}
      />
      <BottomAction
        icon="download"
        label={t('reports.statement')}
        loading={statement.isPending}
        onPress={() => statement.mutate(period)}
      />
      <RefundSheet payment={refunding} onClose={() => setRefunding(null)} />
    </Page>
  );
}
