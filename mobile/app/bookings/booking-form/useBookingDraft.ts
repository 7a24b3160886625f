import {
  bookingRoutes,
  newBooking,
  type Booking,
  type DaySlots,
  type Seating,
  type Slot,
} from '@samobranka/core/contract/bookings';
import type { VenueDetail } from '@samobranka/core/contract/venues';
import { asksForMore } from '@samobranka/core/rules/bookings';
import { MINUTE, venueTime } from '@samobranka/core/rules/time';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { showFailure, useRead } from '../../../src/hooks/requests';
import { useSchemaForm } from '../../../src/hooks/useSchemaForm';
import type { ApiError } from '../../../src/services/api';
import { newId } from '../../../src/services/new-id';
import { useSeatingChoice, type SeatingChoice } from '../seating/useSeatingChoice';

const typedFields = newBooking.pick({ wishes: true });

export interface BookingDraft {
  /** One for the life of the form, so that trying again after a lost reply cannot book twice. */
  id: string;
  venue: VenueDetail;
  choice: SeatingChoice;
  form: UseFormReturn<{ wishes?: string }, unknown, { wishes: string }>;
  /** The chosen day's, full ones too. Changing the party needs no new request. */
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

function allSlots({ items, full }: DaySlots): Slot[] {
  return [...items, ...full].sort((a, b) => Date.parse(a.startAt) - Date.parse(b.startAt));
}

/** What a guest fills in to book a table, or to change the booking `changing`. */
export function useBookingDraft(
  venue: VenueDetail,
  initial?: Seating,
  changing?: Booking,
): BookingDraft {
  const { t } = useTranslation();
  const [id] = useState(() => changing?.id ?? newId());
  const choice = useSeatingChoice(venue, initial);
  const { partySize } = choice;
  const form = useSchemaForm(typedFields, { defaultValues: { wishes: changing?.wishes ?? '' } });
  const [fullSlot, showFullSlot] = useState<Seating | null>(null);
  const slots = useRead(
    bookingRoutes.slots,
    { params: { id: venue.id }, query: { date: choice.date, bookingId: id } },
    { select: allSlots, staleTime: 0, refetchInterval: MINUTE },
  );

  function fits({ startAt, maxPartySize }: Slot): boolean {
    const alreadyHeld = changing !== undefined && !asksForMore(changing, { startAt, partySize });
    return alreadyHeld || maxPartySize >= partySize;
  }

  // Among the server's slots, since it is the server's clock that decides what is too soon.
  const slot = slots.data?.find(
    ({ startAt }) => venueTime(startAt, venue.utcOffsetMinutes) === choice.time,
  );
  const wanted = slot ? { startAt: slot.startAt, partySize } : null;
  const seating = slot && fits(slot) ? wanted : null;
  const missing = slot
    ? t('bookings.full.title', { time: choice.time })
    : t('bookings.form.chooseTime');

  return {
    id,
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
      error.code === 'no_room' && wanted ? showFullSlot(wanted) : showFailure(error),
  };
}
