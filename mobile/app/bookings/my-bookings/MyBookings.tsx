import { useNavigation } from '@react-navigation/native';
import { bookingRoutes, slotWatchRoutes } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardBones, PagedList } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { PastBooking } from './PastBooking';
import { SlotWatchCard } from './SlotWatchCard';
import { UpcomingBooking, UpcomingBookingSkeleton } from './UpcomingBooking';

export function MyBookings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const bookings = usePages(bookingRoutes.list, {}, { keepOffline: true });
  const watchesQuery = usePages(slotWatchRoutes.list, {}, { keepOffline: true });
  const watches = watchesQuery.data ?? [];

  return (
    <PagedList
      query={bookings}
      header={
        watches.length > 0 && watches.map((watch) => <SlotWatchCard key={watch.id} watch={watch} />)
      }
      headerQueries={[watchesQuery]}
      sectionOf={({ upcoming }) => (upcoming ? null : t('bookings.mine.earlier'))}
      row={(booking) =>
        booking.upcoming ? <UpcomingBooking booking={booking} /> : <PastBooking booking={booking} />
      }
      skeleton={
        <>
          <UpcomingBookingSkeleton />
          <CardBones count={3} picture={52} />
        </>
      }
      empty={{
        illustration: 'calendar',
        title: t('bookings.mine.empty'),
        text: t('bookings.mine.emptyText'),
        action: {
          label: t('bookings.mine.find'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
        },
      }}
    />
  );
}
