import { useNavigation } from '@react-navigation/native';
import { bookingRoutes, type Booking } from '@samobranka/core/contract/bookings';
import { guestMayCancel } from '@samobranka/core/rules/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Row, showSuccess, Stack, Text, useConfirm } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';
import { useNow } from '../../../src/hooks/useNow';
import { useSeatingWords } from '../seating/useSeatingWords';

export function ChangeOrCancel({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const words = useSeatingWords(booking.venue.utcOffsetMinutes);
  const allowed = guestMayCancel(booking, useNow());
  const cancel = useWrite(bookingRoutes.cancel, {
    onSuccess: () => showSuccess(t('bookings.mine.cancelled')),
  });

  async function askAndCancel(): Promise<void> {
    const agreed = await confirm({
      title: t('bookings.mine.cancelTitle'),
      text: `${booking.venue.name}\n${words.long(booking)}`,
      confirmLabel: t('bookings.mine.cancelConfirm'),
      cancelLabel: t('bookings.mine.keep'),
      danger: true,
    });
    if (agreed) cancel.mutate({ params: { id: booking.id } });
  }

  const look = { variant: 'secondary', compact: true, grow: true, needsNetwork: true } as const;
  return (
    <Stack gap="s">
      <Row wrap>
        <Button
          {...look}
          label={t('common.edit')}
          disabled={!allowed}
          onPress={() => navigation.navigate('ChangeBooking', { booking })}
        />
        <Button
          {...look}
          label={t('bookings.mine.cancel')}
          disabled={!allowed}
          loading={cancel.isPending}
          onPress={askAndCancel}
        />
      </Row>
      <Text variant="caption" align="center">
        {allowed ? words.cancelUntil(booking.startAt) : t('bookings.mine.tooLateToCancel')}
      </Text>
    </Stack>
  );
}
