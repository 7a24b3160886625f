import { MAX_REASON_LENGTH, staffBookingRoutes } from '@samobranka/core/contract/bookings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ReasonSheet, Text } from '../../../src/components';
import { useWrite } from '../../../src/hooks/requests';

export type RefusalKind = 'decline' | 'cancel' | 'declineChange';

const USUAL_REASONS = ['full', 'event', 'asked'] as const;

interface RefusalSheetProps {
  kind: RefusalKind;
  bookingId: string;
  /** Identifies the booking, whose card the sheet may cover. */
  subtitle: string;
  onClose: () => void;
}

export function RefusalSheet({
  kind,
  bookingId,
  subtitle,
  onClose,
}: RefusalSheetProps): ReactElement {
  const { t } = useTranslation();
  const refuse = useWrite(staffBookingRoutes[kind], { onSuccess: onClose });
  const action = t(`bookings.staff.refusal.${kind}`);
  return (
    <ReasonSheet
      open
      onClose={onClose}
      title={action}
      subtitle={subtitle}
      reasons={USUAL_REASONS.map((reason) => t(`bookings.staff.refusal.${reason}`))}
      maxLength={MAX_REASON_LENGTH}
      confirmLabel={action}
      loading={refuse.isPending}
      onConfirm={(reason) => refuse.mutate({ params: { id: bookingId }, body: { reason } })}
    >
      <Text tone="quiet">{t('bookings.staff.refusal.hint')}</Text>
    </ReasonSheet>
  );
}
