import type { StaffBooking } from '@samobranka/core/contract/bookings';
import { awaitsAnswer, isActive, staffMay } from '@samobranka/core/rules/bookings';
import { formatPhone } from '@samobranka/core/rules/phone';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Badge,
  Bone,
  Card,
  IconButton,
  ListRow,
  Notice,
  ProgressBar,
  Row,
  Stack,
  Text,
} from '../../../src/components';
import { useNow } from '../../../src/hooks/useNow';
import { dotted } from '../../../src/i18n/dotted';
import { dial } from '../../../src/services/hand-off';
import { useTheme } from '../../../src/theme';
import { useSeatingWords } from '../seating/useSeatingWords';
import { StateBadge } from '../StateBadge';
import { AnswerButtons, VisitButtons } from './buttons';
import { RefusalSheet, type RefusalKind } from './RefusalSheet';

interface StaffBookingCardProps {
  booking: StaffBooking;
  seats: number | null;
}

/** The seats taken during the requested visit, with this party's share in amber. */
function Occupancy({ booking, seats }: StaffBookingCardProps): ReactElement {
  const { t } = useTranslation();
  const taken = booking.guestsAround;
  if (seats === null) {
    return (
      <Text variant="caption">
        {taken > 0 ? t('bookings.staff.around', { count: taken }) : t('bookings.staff.noneAround')}
      </Text>
    );
  }

  const { partySize } = booking.change ?? booking;
  const isOverbooked = taken + partySize > seats;
  return (
    <Stack gap="xs">
      <Row>
        <Text variant="caption" tone={isOverbooked ? 'bad' : 'quiet'} grow>
          {t('bookings.staff.aroundOfSeats', { taken, count: seats })}
        </Text>
        <Text variant="control" tone="accent">{`+${partySize}`}</Text>
      </Row>
      <ProgressBar
        label={t('bookings.staff.occupancy')}
        value={taken / seats}
        pending={partySize / seats}
        tone={isOverbooked ? 'bad' : 'primary'}
      />
    </Stack>
  );
}

/** The last that was said: by the guest on the way, or by whoever ended the booking. */
function LatestWord({ booking }: { booking: StaffBooking }): ReactElement | null {
  const { t } = useTranslation();
  const { state, endedBy, reason, coming, lateMinutes: minutes } = booking;
  if (endedBy) {
    const endings = {
      guest: t('bookings.staff.cancelledByGuest'),
      no_answer: t('bookings.staff.noAnswer'),
      staff: reason,
    };
    return <Text variant="caption">{endings[endedBy]}</Text>;
  }
  if (state !== 'confirmed' || !coming) return null;
  return minutes ? (
    <Badge tone="waiting" label={t('bookings.staff.late', { minutes })} />
  ) : (
    <Badge tone="good" label={t('bookings.staff.coming')} />
  );
}

export function StaffBookingCard({ booking, seats }: StaffBookingCardProps): ReactElement {
  const { t } = useTranslation();
  const { guest, wishes, change } = booking;
  const { phone } = guest;
  const now = useNow();
  const words = useSeatingWords(booking.utcOffsetMinutes);
  const [refusal, setRefusal] = useState<RefusalKind | null>(null);

  const waiting = awaitsAnswer(booking);
  const name = guest.name || t('bookings.staff.nameless');
  const seating = waiting ? words.long(booking) : words.short(booking);
  const wording = {
    requested: t('bookings.staff.new'),
    awaiting_venue: t('bookings.staff.overdue'),
  };

  return (
    <Card aria-label={`${name}, ${seating}`}>
      <Row justify="space-between" wrap>
        <Text variant="subheading" tone={isActive(booking) ? 'text' : 'quiet'}>
          {seating}
        </Text>
        {change ? (
          <Badge tone="waiting" label={t('bookings.staff.changing')} />
        ) : (
          <StateBadge booking={booking} wording={wording} />
        )}
      </Row>
      <ListRow
        title={name}
        subtitle={phone ? formatPhone(phone) : guest.email}
        trailing={
          <Row>
            {phone && (
              <IconButton
                icon="phone"
                variant="muted"
                label={t('bookings.call')}
                onPress={() => dial(phone)}
              />
            )}
            {!waiting && staffMay('cancel', booking, now) && (
              <IconButton
                icon="x"
                variant="muted"
                label={t('bookings.staff.refusal.cancel')}
                onPress={() => setRefusal('cancel')}
              />
            )}
          </Row>
        }
      />
      {wishes ? <Notice tone="neutral" icon="message-circle" text={wishes} /> : null}
      {change && (
        <Notice
          icon="corner-down-right"
          title={words.long(change)}
          text={t('bookings.staff.asksFor')}
        />
      )}
      <LatestWord booking={booking} />
      {waiting && <Occupancy booking={booking} seats={seats} />}
      {waiting && <AnswerButtons booking={booking} onRefuse={setRefusal} />}
      {staffMay('complete', booking, now) && <VisitButtons booking={booking} />}
      {refusal && (
        <RefusalSheet
          kind={refusal}
          bookingId={booking.id}
          subtitle={dotted([name, words.long(booking)])}
          onClose={() => setRefusal(null)}
        />
      )}
    </Card>
  );
}

export function StaffBookingSkeleton(): ReactElement {
  const { size } = useTheme();
  return (
    <>
      {Array.from({ length: 3 }, (_, index) => (
        <Card key={index} gap="m">
          <Row justify="space-between">
            <Bone width="40%" height={20} />
            <Bone width="30%" height={20} />
          </Row>
          <Row>
            <Stack gap="s" grow>
              <Bone width="30%" />
              <Bone width="50%" />
            </Stack>
            <Bone round width={size.touch} height={size.touch} />
          </Row>
        </Card>
      ))}
    </>
  );
}
