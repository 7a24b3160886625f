import { useNavigation } from '@react-navigation/native';
import { staffBookingRoutes } from '@samobranka/core/contract/bookings';
import type { VenueBrief } from '@samobranka/core/contract/venue-brief';
import { venueDate } from '@samobranka/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, PagedList, SectionTitle } from '../../../src/components';
import { usePages, useRead } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';
import { useNow } from '../../../src/hooks/useNow';
import { DiaryDays } from './DiaryDays';
import { StaffBookingSkeleton, StaffBookingCard } from './StaffBookingCard';
import { useWaitingBookings } from './useWaitingBookings';

function VenueBookings({ venue }: { venue: VenueBrief }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = venueDate(useNow(), venue.utcOffsetMinutes);
  const [date = today, setDate] = useState<string>();

  const waitingQuery = useWaitingBookings();
  const diary = useRead(staffBookingRoutes.diary, {});
  const day = usePages(staffBookingRoutes.list, { query: { date } });
  const waiting = waitingQuery.data ?? [];
  const seats = diary.data?.seats ?? null;

  return (
    <>
      <PagedList
        inline
        query={day}
        items={day.data?.filter(({ id }) => !waiting.some((above) => above.id === id))}
        header={
          <>
            {waiting.length > 0 && <SectionTitle title={t('bookings.staff.waiting')} />}
            {waiting.map((booking) => (
              <StaffBookingCard key={booking.id} booking={booking} seats={seats} />
            ))}
            <DiaryDays diary={diary.data} today={today} value={date} onChange={setDate} />
          </>
        }
        headerQueries={[waitingQuery, diary]}
        row={(booking) => <StaffBookingCard booking={booking} seats={seats} />}
        skeleton={<StaffBookingSkeleton />}
        empty={{
          illustration: 'calendar',
          title: t(day.data?.length ? 'bookings.staff.noOthers' : 'bookings.staff.empty'),
          text: t('bookings.staff.emptyText'),
        }}
      />
      <BottomAction
        icon="plus"
        label={t('bookings.staff.phone.open')}
        onPress={() => navigation.navigate('PhoneBooking', { venueId: venue.id, date })}
      />
    </>
  );
}

export function StaffBookings(): ReactElement | null {
  const venue = useMe().data?.venue;
  return venue ? <VenueBookings venue={venue} /> : null;
}
