import { useNavigation } from '@react-navigation/native';
import { bookingRoutes, type Booking } from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { changeNeedsAnswer, sameSeating } from '@samobranka/core/rules/bookings';
import { venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, showSuccess, useLeaveGuard } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import type { ScreenProps } from '../../navigation/params';
import { useSeatingWords } from '../seating/useSeatingWords';
import { VenueFormPage } from '../seating/VenueFormPage';
import { BookingFields } from './BookingFields';
import { useBookingDraft } from './useBookingDraft';
import { usePrefetchSlots } from './useDaySlots';

function ChangeBooking({ venue, booking }: { venue: VenueDetail; booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useSeatingWords(venue.utcOffsetMinutes);
  const lastAsked = booking.change ?? booking;
  const draft = useBookingDraft({
    venue,
    bookingId: booking.id,
    initial: lastAsked,
    changing: booking,
  });
  const { form, seating } = draft;
  const moved = seating !== null && !sameSeating(lastAsked, seating);
  const allowLeaving = useLeaveGuard(form.formState.isDirty || moved);

  const change = useWrite(bookingRoutes.change, {
    onError: draft.explainRefusal,
    onSuccess(changed) {
      showSuccess(t(changed.change ? 'bookings.change.asked' : 'bookings.change.made'));
      allowLeaving();
      navigation.goBack();
    },
  });

  const needsAnswer = seating && changeNeedsAnswer(booking, seating, venue);
  return (
    <>
      <BookingFields draft={draft} />
      <BottomAction
        label={
          moved ? t('bookings.change.saveAs', { seating: words.short(seating) }) : t('common.save')
        }
        note={needsAnswer ? t('bookings.change.tableKept') : null}
        blockedBy={draft.blockedBy}
        loading={change.isPending}
        onPress={form.handleSubmit(({ wishes }) =>
          change.mutate({ params: { id: booking.id }, body: { ...seating, wishes } }),
        )}
      />
    </>
  );
}

export function ChangeBookingScreen({ route }: ScreenProps<'ChangeBooking'>): ReactElement {
  const { t } = useTranslation();
  const { booking } = route.params;
  usePrefetchSlots({
    venueId: booking.venueId,
    bookingId: booking.id,
    date: venueDate((booking.change ?? booking).startAt, booking.venue.utcOffsetMinutes),
  });
  return (
    <VenueFormPage title={t('bookings.change.title')} venueId={booking.venueId}>
      {(venue) => <ChangeBooking venue={venue} booking={booking} />}
    </VenueFormPage>
  );
}
