import { staffBookingRoutes, type StaffBooking } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, showSuccess, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { haptics } from '../../../src/services/haptics';
import type { RefusalKind } from './RefusalSheet';
import { useOverbooking } from './useOverbooking';

const IN_CARD = { compact: true, grow: true, needsNetwork: true };

interface AnswerButtonsProps {
  booking: StaffBooking;
  onRefuse: (kind: RefusalKind) => void;
}

/** Yes or no, to a request or to a change. */
export function AnswerButtons({ booking, onRefuse }: AnswerButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { id, startAt, partySize, change } = booking;
  const offerToOverbook = useOverbooking();
  const onSuccess = (): void => showSuccess(t('bookings.staff.confirmed'));
  const confirm = useWrite(staffBookingRoutes.confirm, { onSuccess });
  const accept = useWrite(staffBookingRoutes.acceptChange, {
    onSuccess,
    onError(error, { params, body }) {
      offerToOverbook(error, () => accept.mutate({ params, body: { ...body, overbook: true } }));
    },
  });

  return (
    <Row wrap>
      <Button
        {...IN_CARD}
        variant="secondary"
        label={t('bookings.staff.decline')}
        onPress={() => onRefuse(change ? 'declineChange' : 'decline')}
      />
      <Button
        {...IN_CARD}
        label={t('bookings.staff.confirm')}
        loading={confirm.isPending || accept.isPending}
        onPress={() =>
          change
            ? accept.mutate({ params: { id }, body: change })
            : confirm.mutate({ params: { id }, query: { startAt, partySize } })
        }
      />
    </Row>
  );
}

export function VisitButtons({ booking }: { booking: StaffBooking }): ReactElement {
  const { t } = useTranslation();
  const ask = useConfirm();
  const params = { id: booking.id };
  const complete = useWrite(staffBookingRoutes.complete, { onSuccess: haptics.success });
  const noShow = useWrite(staffBookingRoutes.noShow, { onSuccess: haptics.success });

  async function askAndMarkNoShow(): Promise<void> {
    const agreed = await ask({
      title: t('bookings.staff.noShowTitle'),
      text: t('bookings.staff.noShowText'),
      confirmLabel: t('bookings.staff.noShow'),
      danger: true,
    });
    if (agreed) noShow.mutate({ params });
  }

  return (
    <Row wrap>
      <Button
        {...IN_CARD}
        variant="secondary"
        label={t('bookings.staff.noShow')}
        loading={noShow.isPending}
        onPress={askAndMarkNoShow}
      />
      <Button
        {...IN_CARD}
        label={t('bookings.staff.complete')}
        loading={complete.isPending}
        onPress={() => complete.mutate({ params })}
      />
    </Row>
  );
}
