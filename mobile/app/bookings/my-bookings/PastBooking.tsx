import { useNavigation } from '@react-navigation/native';
import type { Booking } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import { RatePrompt } from '../../reviews/RatePrompt';
import { StateBadge } from '../StateBadge';
import { VenueLink } from './VenueLink';

export function PastBooking({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, venue, startAt, state, endedBy, reason, review } = booking;
  const dayTime = useFormat().dayTime(startAt, venue.utcOffsetMinutes);
  const isInFuture = new Date(startAt) > useNow();

  return (
    <Card aria-label={`${venue.name}, ${dayTime}`}>
      <VenueLink venue={venue} caption={dayTime} badge={<StateBadge booking={booking} />} />
      {endedBy === 'staff' && (
        <Text variant="caption">{t('bookings.mine.reason', { reason })}</Text>
      )}
      {endedBy === 'staff' && isInFuture && (
        <Button
          compact
          variant="secondary"
          label={t('bookings.mine.chooseAnotherTime')}
          onPress={() => navigation.navigate('BookingForm', { venueId: venue.id })}
        />
      )}
      {endedBy === 'no_answer' && <Text variant="caption">{t('bookings.mine.noAnswer')}</Text>}
      {state === 'completed' && (
        <RatePrompt visitRef={`booking:${id}`} venue={venue} review={review} />
      )}
    </Card>
  );
}
