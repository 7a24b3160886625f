import type { Booking } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Row, Text } from '../../../src/components';
import { RatePrompt } from '../../reviews/RatePrompt';
import { useSeatingWords } from '../seating/useSeatingWords';
import { StateBadge } from '../StateBadge';
import { VenueLink } from './VenueLink';

export function PastBooking({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { id, venue, state, endedBy, reason, review } = booking;
  const seating = useSeatingWords(venue.utcOffsetMinutes).long(booking);
  return (
    <Card aria-label={`${venue.name}, ${seating}`}>
      <Row>
        <VenueLink venue={venue} caption={seating} />
        <StateBadge booking={booking} />
      </Row>
      {endedBy === 'staff' && (
        <Text variant="caption">{t('bookings.mine.reason', { reason })}</Text>
      )}
      {endedBy === 'no_answer' && <Text variant="caption">{t('bookings.mine.noAnswer')}</Text>}
      {state === 'completed' && (
        <RatePrompt visitRef={`booking:${id}`} venue={venue} review={review} />
      )}
    </Card>
  );
}
