import { useNavigation } from '@react-navigation/native';
import { bookingRoutes, type Seating } from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { guestMayCancel, takesBookings } from '@samobranka/core/rules/bookings';
import dayjs from 'dayjs';
import { useState, type ReactElement } from 'react';
import { useFormState } from 'react-hook-form';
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
import { newId } from '../../../src/services/new-id';
import type { ScreenProps } from '../../navigation/params';
import { useSeatingWords } from '../seating/useSeatingWords';
import { VenueFormPage } from '../seating/VenueFormPage';
import { BookingEditor } from './BookingEditor';
import type { BookingDraft } from './useBookingDraft';
import { usePrefetchSlots } from './useDaySlots';

function BookAction({
  draft,
  bookingId,
}: {
  draft: BookingDraft;
  bookingId: string;
}): ReactElement {
  const { venue, form, seating } = draft;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const words = useSeatingWords(venue.utcOffsetMinutes);
  const { isDirty } = useFormState({ control: form.control });
  const allowLeaving = useLeaveGuard(isDirty);

  const request = useWrite(bookingRoutes.request, {
    onError: draft.explainRefusal,
    onSuccess({ state }) {
      showSuccess(t(state === 'confirmed' ? 'bookings.form.confirmed' : 'bookings.form.requested'));
      allowLeaving();
      const myBookings = { screen: 'Visits', params: { section: 'bookings' } } as const;
      navigation.navigate('Tabs', myBookings, { pop: true });
    },
  });

  function describeCancellation({ startAt }: Seating): string {
    return guestMayCancel({ state: 'requested', startAt }, now)
      ? words.cancelUntil(startAt)
      : t('bookings.form.cannotBeCancelled');
  }

  return (
    <BottomAction
      label={
        seating
          ? t('bookings.form.bookFor', { seating: words.short(seating) })
          : t('bookings.form.book')
      }
      note={seating && describeCancellation(seating)}
      blockedBy={draft.blockedBy}
      loading={request.isPending}
      onPress={form.handleSubmit(({ wishes }) => {
        if (!seating) return;
        request.mutate({ body: { id: bookingId, venueId: venue.id, ...seating, wishes } });
      })}
    />
  );
}

function NotBookable({ phone }: Pick<VenueDetail, 'phone'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const findAnother = {
    label: t('bookings.form.findAnother'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }, { pop: true }),
  };
  return (
    <Scroll>
      <EmptyState
        illustration="serviceBell"
        title={t('bookings.form.unavailable')}
        text={t('bookings.form.unavailableText')}
        action={phone ? { label: t('bookings.call'), onPress: () => dial(phone) } : findAnother}
      />
    </Scroll>
  );
}

function BookingForm({ venueId, initial }: { venueId: string; initial?: Seating }): ReactElement {
  const { t } = useTranslation();
  // Constant for the life of the form, so that a retry after a lost reply cannot book twice.
  const [bookingId] = useState(newId);
  // The venue's time zone is unknown until it loads, so the prefetch assumes the phone's.
  usePrefetchSlots({ venueId, bookingId, date: dayjs(initial?.startAt).format('YYYY-MM-DD') });

  return (
    <VenueFormPage title={t('bookings.form.title')} venueId={venueId}>
      {(venue) =>
        takesBookings(venue) && venue.hours ? (
          <BookingEditor
            venue={venue}
            bookingId={bookingId}
            initial={initial}
            renderAction={(draft) => <BookAction draft={draft} bookingId={bookingId} />}
          />
        ) : (
          <NotBookable phone={venue.phone} />
        )
      }
    </VenueFormPage>
  );
}

export function BookingFormScreen({ route: { params } }: ScreenProps<'BookingForm'>): ReactElement {
  return <BookingForm key={params.venueId} venueId={params.venueId} initial={params.wanted} />;
}
