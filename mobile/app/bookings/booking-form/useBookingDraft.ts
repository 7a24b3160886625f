import {
  newBooking,
  type Booking,
  type Seating,
  type Slot,
} from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { asksForMore } from '@samobranka/core/rules/bookings';
import { venueTime } from '@samobranka/core/rules/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFailure } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import type { ApiError } from '../../../src/services/api';
import { useSeatingChoice, type SeatingChoice } from '../seating/useSeatingChoice';
import { useDaySlots } from './useDaySlots';

const typedFields = newBooking.pick({ wishes: true });

export interface BookingDraft {
  venue: VenueDetail;
  choice: SeatingChoice;
  form: UseFormReturn<{ wishes?: string }, unknown, { wishes: string }>;
  slots: UseQueryResult<Slot[]>;
  fits(slot: Slot): boolean;
  /** Null while `blockedBy` says what is missing. */
  seating: Seating | null;
  blockedBy: string | null;
  /** The full slot whose sheet is open. */
  fullSlot: Seating | null;
  showFullSlot(slot: Seating | null): void;
  /** Offers the nearest free times when the last seats went to somebody else. */
  explainRefusal(error: ApiError): void;
}

export interface BookingDraftOptions {
  venue: VenueDetail;
  bookingId: string;
  initial?: Seating;
  /** The existing booking, when the form changes one. */
  changing?: Booking;
}

/** The state of the form in which a guest makes or changes a booking. */
export function useBookingDraft(options: BookingDraftOptions): BookingDraft {
  const { venue, bookingId, initial, changing } = options;
  const { t } = useTranslation();
  const choice = useSeatingChoice(venue, initial);
  const { partySize } = choice;
  const form = useSchemaForm(typedFields, { defaultValues: { wishes: changing?.wishes ?? '' } });
  const [fullSlot, showFullSlot] = useState<Seating | null>(null);
  const slots = useDaySlots({ venueId: venue.id, bookingId, date: choice.date });

  function fits({ startAt, maxPartySize }: Slot): boolean {
    const alreadyHeld = changing !== undefined && !asksForMore(changing, { startAt, partySize });
    return alreadyHeld || maxPartySize >= partySize;
  }

  // Among the server's slots, since it is the server's clock that decides what is too soon.
  const slot = slots.data?.find(
    ({ startAt }) => venueTime(startAt, venue.utcOffsetMinutes) === choice.time,
  );
  const selected = slot ? { startAt: slot.startAt, partySize } : null;
  const seating = slot && fits(slot) ? selected : null;
  const missing = slot
    ? t('bookings.full.title', { time: choice.time })
    : t('bookings.form.chooseTime');

  return {
    venue,
    choice,
    form,
    slots,
    fits,
    seating,
    blockedBy: seating ? null : missing,
    fullSlot,
    showFullSlot,
    explainRefusal: (error) =>
      error.code === 'no_room' && selected ? showFullSlot(selected) : showFailure(error),
  };
}
