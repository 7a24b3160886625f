import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, PagedList } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { QueueCardSkeleton } from '../skeletons';
import { QueueCard } from './QueueCard';
import { useQueue } from './useQueue';

export function OrderQueue(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  return (
    <>
      <PagedList
        query={useQueue()}
        sectionOf={({ pickupAt, venue }) => format.day(pickupAt, venue.utcOffsetMinutes)}
        row={(order) => <QueueCard order={order} />}
        skeleton={
          <>
            <QueueCardSkeleton />
            <QueueCardSkeleton />
          </>
        }
        empty={{
          illustration: 'serviceBell',
          title: t('orders.queue.empty'),
          text: t('orders.queue.emptyHint'),
        }}
      />
      <BottomAction
        variant="secondary"
        icon="slash"
        label={t('orders.queue.stopList')}
        onPress={() => navigation.navigate('MenuEditor')}
      />
    </>
  );
}
