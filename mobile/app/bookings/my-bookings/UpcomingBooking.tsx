import type { Booking } from '@samobranka/core/contract/bookings';
import { linkTo } from '@samobranka/core/contract/links';
import { guestMayAnswer } from '@samobranka/core/rules/bookings';
import { venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Notice, Row, Stack, Text } from '../../../src/components';
import { useDevice } from '../../../src/hooks/services';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import { dial, shareText } from '../../../src/services/hand-off';
import { useSeatingWords } from '../seating/useSeatingWords';
import { StateBadge } from '../StateBadge';
import { ArrivalActions } from './ArrivalActions';
import { ChangeOrCancel } from './ChangeOrCancel';
import { VenueLink } from './VenueLink';

export function UpcomingBooking({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { venue, state, wishes, change, reason } = booking;
  const { phone, utcOffsetMinutes } = venue;
  const { apiUrl } = useDevice();
  const now = useNow();
  const format = useFormat();
  const words = useSeatingWords(utcOffsetMinutes);
  const zoneNote = format.zoneNote(utcOffsetMinutes);

  // With the date spelled out, since a friend may read it on another day.
  const invitation = [
    [venue.name, venue.address].filter(Boolean).join(', '),
    `${format.date(venueDate(booking.startAt, utcOffsetMinutes))}, ${words.short(booking)}`,
    linkTo(apiUrl, { kind: 'venue', value: venue.id }),
  ].join('\n');

  return (
    <Card
      variant={state === 'confirmed' ? 'deep' : 'plain'}
      gap="m"
      aria-label={`${venue.name}, ${words.long(booking)}`}
    >
      <Row gap="none">
        <VenueLink venue={venue} caption={venue.address} />
        {phone && (
          <IconButton icon="phone" label={t('bookings.call')} onPress={() => dial(phone)} />
        )}
        <IconButton
          icon="share"
          label={t('bookings.mine.share')}
          onPress={() => shareText(invitation)}
        />
      </Row>
      <Stack gap="s">
        <Text variant="headline">{words.long(booking)}</Text>
        {zoneNote && <Text variant="caption">{zoneNote}</Text>}
        <StateBadge booking={booking} />
      </Stack>
      {wishes ? <Text tone="quiet">{wishes}</Text> : null}
      {change && <Notice text={t('bookings.change.pending', { seating: words.long(change) })} />}
      {reason && <Notice tone="neutral" text={t('bookings.change.declined', { reason })} />}
      {guestMayAnswer(booking, now) && <ArrivalActions booking={booking} />}
      <ChangeOrCancel booking={booking} />
    </Card>
  );
}
