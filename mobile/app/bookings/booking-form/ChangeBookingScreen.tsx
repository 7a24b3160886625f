import { useNavigation } from '@react-navigation/native';
import { bookingRoutes, type Booking } from '@samobranka/core/contract/bookings';
import { changeNeedsAnswer, sameSeating } from '@samobranka/core/rules/bookings';
import { venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BottomAction, showSuccess, useLeaveGuard } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import type { ScreenProps } from '../../navigation/params';
import { useSeatingWords } from '../seating/useSeatingWords';
import { VenueFormPage } from '../seating/VenueFormPage';
import { BookingEditor } from './BookingEditor';
import type { BookingDraft } from './useBookingDraft';
import { usePrefetchSlots } from './useDaySlots';

function ChangeAction({ draft, booking }: { draft: BookingDraft; booking: Booking }): ReactElement {
  const { venue, form, seating } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useSeatingWords(venue.utcOffsetMinutes);
  const hasNewSeating = seating !== null && !sameSeating(booking.change ?? booking, seating);
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty || hasNewSeating);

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
    <BottomAction
      label={
        hasNewSeating
          ? t('bookings.change.saveAs', { seating: words.short(seating) })
          : t('common.save')
      }
      note={needsAnswer ? t('bookings.change.tableKept') : null}
      blockedBy={draft.blockedBy}
      loading={change.isPending}
      onPress={form.handleSubmit(({ wishes }) =>
        change.mutate({ params: { id: booking.id }, body: { ...seating, wishes } }),
      )}
    />
  );
}

export function ChangeBookingScreen({ route }: ScreenProps<'ChangeBooking'>): ReactElement {
  const { t } = useTranslation();
  const { booking } = route.params;
  const initial = booking.change ?? booking;
  usePrefetchSlots({
    venueId: booking.venueId,
    bookingId: booking.id,
    date: venueDate(initial.startAt, booking.venue.utcOffsetMinutes),
  });
  return (
    <VenueFormPage title={t('bookings.change.title')} venueId={booking.venueId}>
      {(venue) => (
        <BookingEditor
          venue={venue}
          bookingId={booking.id}
          initial={initial}
          changing={booking}
          renderAction={(draft) => <ChangeAction draft={draft} booking={booking} />}
        />
      )}
    </VenueFormPage>
  );
}
