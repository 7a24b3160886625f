import type { Booking } from '@samobranka/core/contract/bookings';
import { linkTo } from '@samobranka/core/contract/links';
import { guestMayAnswer } from '@samobranka/core/rules/bookings';
import { venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, IconButton, Notice, Row, Stack, Surface, Text } from '../../../src/components';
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
        <Surface kind="page">
          <StateBadge booking={booking} />
        </Surface>
      </Stack>
      {wishes ? <Text tone="quiet">{wishes}</Text> : null}
      <Surface kind="page">
        {change && (
          <Notice
            icon="corner-down-right"
            title={words.long(change)}
            text={t('bookings.change.pending')}
          />
        )}
        {reason && <Notice tone="neutral" text={t('bookings.change.declined', { reason })} />}
      </Surface>
      {guestMayAnswer(booking, now) && <ArrivalActions booking={booking} />}
      <ChangeOrCancel booking={booking} />
    </Card>
  );
}
