import type { Booking } from '@samobranka/core/contract/bookings';
import { linkTo } from '@samobranka/core/contract/links';
import { bookingLabel, guestMayAnswer } from '@samobranka/core/rules/bookings';
import { addDays, venueDate } from '@samobranka/core/rules/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Bone,
  Card,
  Divider,
  Icon,
  IconButton,
  Notice,
  Row,
  Stack,
  Surface,
  Text,
} from '../../../src/components';
import { useDevice } from '../../../src/hooks/services';
import { useFormat } from '../../../src/hooks/useFormat';
import { useNow } from '../../../src/hooks/useNow';
import { dial, shareText } from '../../../src/services/hand-off';
import { scaled, useTheme } from '../../../src/theme';
import { useSeatingWords } from '../seating/useSeatingWords';
import { ArrivalActions } from './ArrivalActions';
import { ChangeOrCancel } from './ChangeOrCancel';
import { StatusRow } from './StatusRow';
import { VenueLink } from './VenueLink';

function SeatingHeadline({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { startAt, partySize, venue } = booking;
  const date = venueDate(startAt, venue.utcOffsetMinutes);
  const tomorrow = addDays(venueDate(useNow(), venue.utcOffsetMinutes), 1);
  const dayTime = format.dayTime(startAt, venue.utcOffsetMinutes);
  const zoneNote = format.zoneNote(venue.utcOffsetMinutes);

  return (
    <Stack gap="xs">
      <Row gap="xs" justify="space-between" align="baseline" wrap>
        <Text variant="headline">
          {date > tomorrow ? `${format.weekday(date)}, ${dayTime}` : dayTime}
        </Text>
        <Text variant="label">{t('bookings.guests', { count: partySize })}</Text>
      </Row>
      {zoneNote && <Text variant="caption">{zoneNote}</Text>}
    </Stack>
  );
}

export function UpcomingBooking({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const { venue, wishes, change, reason } = booking;
  const { phone, utcOffsetMinutes } = venue;
  const { apiUrl } = useDevice();
  const now = useNow();
  const format = useFormat();
  const words = useSeatingWords(utcOffsetMinutes);
  const isConfirmed = booking.state === 'confirmed';

  // With the date spelled out, since a friend may read it on another day.
  const invitation = [
    [venue.name, venue.address].filter(Boolean).join(', '),
    `${format.date(venueDate(booking.startAt, utcOffsetMinutes))}, ${words.short(booking)}`,
    linkTo(apiUrl, { kind: 'venue', value: venue.id }),
  ].join('\n');

  return (
    <Card
      variant={isConfirmed ? 'deep' : 'plain'}
      gap="m"
      aria-label={`${venue.name}, ${words.long(booking)}`}
    >
      <Stack gap="s">
        <StatusRow
          icon={isConfirmed ? 'check-circle' : 'clock'}
          tone={isConfirmed ? 'good' : 'waiting'}
          label={t(`bookings.state.${bookingLabel(booking, now)}`)}
        >
          {phone && (
            <IconButton icon="phone" label={t('bookings.call')} onPress={() => dial(phone)} />
          )}
          <IconButton
            icon="share"
            label={t('bookings.mine.share')}
            onPress={() => shareText(invitation)}
          />
        </StatusRow>
        <SeatingHeadline booking={booking} />
        {wishes ? (
          <Row>
            <Icon name="message-circle" size={16} tone="quiet" />
            <Text variant="caption">{wishes}</Text>
          </Row>
        ) : null}
      </Stack>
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
      <Divider />
      <VenueLink venue={venue} caption={venue.address} />
      <Stack gap="s">
        {guestMayAnswer(booking, now) && <ArrivalActions booking={booking} />}
        <ChangeOrCancel booking={booking} />
      </Stack>
    </Card>
  );
}

export function UpcomingBookingSkeleton(): ReactElement {
  const { size } = useTheme();
  return (
    <Card gap="l">
      <Bone width="35%" />
      <Bone width="60%" height={24} />
      <Divider />
      <Row gap="m">
        <Bone width={scaled(52)} height={scaled(52)} />
        <Stack grow>
          <Bone width="55%" />
          <Bone width="40%" />
        </Stack>
      </Row>
      <Bone height={size.touch} />
    </Card>
  );
}
