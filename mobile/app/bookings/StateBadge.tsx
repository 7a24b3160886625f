import type { BookingFacts } from '@samobranka/core/contract/bookings';
import { bookingLabel, type BookingLabel } from '@samobranka/core/rules/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../src/components';
import { useNow } from '../../src/hooks/useNow';
import type { Status } from '../../src/theme';

const TONES: Record<BookingLabel, Status> = {
  requested: 'waiting',
  awaiting_venue: 'waiting',
  confirmed: 'good',
  completed: 'good',
  declined: 'bad',
  no_show: 'bad',
  cancelled: 'neutral',
};

interface StateBadgeProps {
  booking: BookingFacts;
  /** For states that read differently from the other side of the counter. */
  wording?: Partial<Record<BookingLabel, string>>;
}

export function StateBadge({ booking, wording }: StateBadgeProps): ReactElement {
  const { t } = useTranslation();
  const label = bookingLabel(booking, useNow());
  return <Badge tone={TONES[label]} label={wording?.[label] ?? t(`bookings.state.${label}`)} />;
}
