import { bookingRoutes, type Booking } from '@samobranka/core/contract/bookings';
import { after, MINUTE, venueTime } from '@samobranka/core/rules/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ChoiceSheet, Notice, Row, Surface } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { haptics } from '../../../src/services/haptics';

const USUAL_DELAYS = [10, 15, 20, 30, 45];

/** "We're coming" and "running late". */
export function ArrivalActions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const { id, venue, startAt, coming, lateMinutes } = booking;
  const [choosingDelay, setChoosingDelay] = useState(false);
  const sayComing = useWrite(bookingRoutes.coming, { onSuccess: haptics.success });
  const sayLate = useWrite(bookingRoutes.late, { onSuccess: haptics.success });
  const known = lateMinutes
    ? t('bookings.mine.lateKnown', { minutes: lateMinutes })
    : t('bookings.mine.expected');

  return (
    <>
      <Surface kind="page">{coming && <Notice tone="good" text={known} />}</Surface>
      <Row wrap>
        {!coming && (
          <Button
            label={t('bookings.mine.coming')}
            compact
            grow
            needsNetwork
            loading={sayComing.isPending}
            onPress={() => sayComing.mutate({ params: { id } })}
          />
        )}
        <Button
          variant="secondary"
          label={t('bookings.mine.late')}
          compact
          grow
          needsNetwork
          loading={sayLate.isPending}
          onPress={() => setChoosingDelay(true)}
        />
      </Row>
      <ChoiceSheet
        open={choosingDelay}
        onClose={() => setChoosingDelay(false)}
        title={t('bookings.mine.lateTitle')}
        subtitle={t('bookings.mine.lateHint')}
        options={USUAL_DELAYS.map((minutes) => ({
          value: minutes,
          label: t('bookings.mine.lateBy', { minutes }),
          hint: t('bookings.mine.arriveAt', {
            time: venueTime(after(startAt, minutes * MINUTE), venue.utcOffsetMinutes),
          }),
          disabled: !online,
        }))}
        value={lateMinutes}
        onChange={(minutes) => sayLate.mutate({ params: { id }, body: { minutes } })}
      />
    </>
  );
}
