import { useNavigation } from '@react-navigation/native';
import { bookingRoutes, type Seating } from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { guestMayCancel, takesBookings } from '@samobranka/core/rules/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  EmptyState,
  Scroll,
  showSuccess,
  useLeaveGuard,
} from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useNow } from '../../../src/hooks/useNow';
import { dial } from '../../../src/services/hand-off';
import type { ScreenProps } from '../../navigation/params';
import { useSeatingWords } from '../seating/useSeatingWords';
import { VenueFormPage } from '../seating/VenueFormPage';
import { BookingFields } from './BookingFields';
import { useBookingDraft } from './useBookingDraft';

function NewBooking({ venue, wanted }: { venue: VenueDetail; wanted?: Seating }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const words = useSeatingWords(venue.utcOffsetMinutes);
  const draft = useBookingDraft(venue, wanted);
  const { id, form, seating } = draft;
  const allowLeaving = useLeaveGuard(form.formState.isDirty);

  const request = useWrite(bookingRoutes.request, {
    onError: draft.explainRefusal,
    onSuccess({ state }) {
      showSuccess(t(state === 'confirmed' ? 'bookings.form.confirmed' : 'bookings.form.requested'));
      allowLeaving();
      const myBookings = { screen: 'Visits', params: { section: 'bookings' } } as const;
      navigation.navigate('Tabs', myBookings, { pop: true });
    },
  });

  function cancelTerms({ startAt }: Seating): string {
    return guestMayCancel({ state: 'requested', startAt }, now)
      ? words.cancelUntil(startAt)
      : t('bookings.form.cannotBeCancelled');
  }

  return (
    <>
      <BookingFields draft={draft} />
      <BottomAction
        label={
          seating
            ? t('bookings.form.bookFor', { seating: words.short(seating) })
            : t('bookings.form.book')
        }
        note={seating && cancelTerms(seating)}
        blockedBy={draft.blockedBy}
        loading={request.isPending}
        onPress={form.handleSubmit(({ wishes }) => {
          if (seating) request.mutate({ body: { id, venueId: venue.id, ...seating, wishes } });
        })}
      />
    </>
  );
}

function NotBookable({ phone }: Pick<VenueDetail, 'phone'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Scroll>
      <EmptyState
        illustration="serviceBell"
        title={t('bookings.form.unavailable')}
        text={t('bookings.form.unavailableText')}
        action={phone ? { label: t('bookings.call'), onPress: () => dial(phone) } : undefined}
      />
    </Scroll>
  );
}

export function BookingFormScreen({ route }: ScreenProps<'BookingForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <VenueFormPage title={t('bookings.form.title')} venueId={route.params.venueId}>
      {(venue) =>
        takesBookings(venue) && venue.hours ? (
          <NewBooking key={venue.id} venue={venue} wanted={route.params.wanted} />
        ) : (
          <NotBookable phone={venue.phone} />
        )
      }
    </VenueFormPage>
  );
}
