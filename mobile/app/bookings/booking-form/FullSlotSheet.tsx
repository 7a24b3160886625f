import { slotWatchRoutes, type Seating } from '@samobranka/core/contract/bookings';
import { nearestFreeSlots } from '@samobranka/core/rules/bookings';
import { venueTime } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceGrid, MainAction, SectionTitle, Sheet, showSuccess } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useSeatingWords } from '../seating/useSeatingWords';
import type { BookingDraft } from './useBookingDraft';

interface FullSlotSheetProps {
  draft: BookingDraft;
  seating: Seating;
}

/** The two ways on from a slot with no room: a time close by, or waiting for this one. */
export function FullSlotSheet({ draft, seating }: FullSlotSheetProps): ReactElement {
  const { t } = useTranslation();
  const { id: venueId, utcOffsetMinutes } = draft.venue;
  const words = useSeatingWords(utcOffsetMinutes);
  const close = (): void => draft.showFullSlot(null);
  const watch = useWrite(slotWatchRoutes.start, {
    onSuccess() {
      close();
      showSuccess(t('bookings.full.watching'));
    },
  });
  const nearest = nearestFreeSlots(draft.slots.data ?? [], seating)
    .filter(({ startAt }) => startAt !== seating.startAt)
    .map(({ startAt }) => venueTime(startAt, utcOffsetMinutes));

  return (
    <Sheet
      open
      onClose={close}
      title={t('bookings.full.title', { time: venueTime(seating.startAt, utcOffsetMinutes) })}
      subtitle={words.long(seating)}
    >
      {nearest.length > 0 && (
        <>
          <SectionTitle title={t('bookings.full.nearest')} />
          <ChoiceGrid
            label={t('bookings.full.nearest')}
            columns={nearest.length}
            options={nearest.map((time) => ({ value: time, label: time }))}
            value={null}
            onChange={(time) => {
              draft.choice.pick({ time });
              close();
            }}
          />
        </>
      )}
      <MainAction
        icon="bell"
        label={t('bookings.full.watch')}
        loading={watch.isPending}
        onPress={() => watch.mutate({ body: { venueId, ...seating } })}
      />
    </Sheet>
  );
}
