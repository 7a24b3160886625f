import type { Slot } from '@samobranka/core/contract/bookings';
import { venueTime } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, Loaded, Row, Scroll, SectionTitle, Stack, Text } from '../../../src/components';
import { useTheme } from '../../../src/theme';
import { DayAndParty } from '../seating/DayAndParty';
import { DayPartGridSkeleton } from '../seating/DayPartGrid';
import { TimeGrid } from '../seating/TimeGrid';
import { FullSlotSheet } from './FullSlotSheet';
import { useBookingDraft, type BookingDraft, type BookingDraftOptions } from './useBookingDraft';
import { WishesField } from './WishesField';

function FullTimes({ draft, slots }: { draft: BookingDraft; slots: Slot[] }): ReactElement | null {
  const { t } = useTranslation();
  const { space } = useTheme();
  const { partySize, utcOffsetMinutes } = draft.choice;
  if (slots.length === 0) return null;
  return (
    <Stack gap="xs" role="group" aria-label={t('bookings.full.section')}>
      <SectionTitle title={t('bookings.full.section')} icon="slash" />
      <Text variant="caption">{t('bookings.full.hint')}</Text>
      <Row wrap style={{ rowGap: space.none }}>
        {slots.map(({ startAt }) => (
          <Chip
            key={startAt}
            role="button"
            icon="bell"
            label={venueTime(startAt, utcOffsetMinutes)}
            onPress={() => draft.showFullSlot({ startAt, partySize })}
          />
        ))}
      </Row>
    </Stack>
  );
}

interface BookingEditorProps extends BookingDraftOptions {
  /** The action tracks the form's dirty state, so that typing does not re-render the slots. */
  renderAction: (draft: BookingDraft) => ReactElement;
}

export function BookingEditor({ renderAction, ...options }: BookingEditorProps): ReactElement {
  const draft = useBookingDraft(options);
  const { choice, form, fits, fullSlot } = draft;
  return (
    <>
      <Scroll onRefresh={draft.slots.refetch}>
        <DayAndParty choice={choice} />
        <Loaded query={draft.slots} skeleton={<DayPartGridSkeleton />} inline>
          {(slots) => (
            <>
              <TimeGrid
                choice={choice}
                offered={slots.filter(fits).map(({ startAt }) => startAt)}
              />
              <FullTimes draft={draft} slots={slots.filter((slot) => !fits(slot))} />
            </>
          )}
        </Loaded>
        <WishesField form={form} />
        {fullSlot && <FullSlotSheet draft={draft} seating={fullSlot} />}
      </Scroll>
      {renderAction(draft)}
    </>
  );
}
