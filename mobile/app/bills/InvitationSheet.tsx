import type { Bill } from '@samobranka/core/contract/bills';
import { formatBillCode } from '@samobranka/core/rules/bills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode, Sheet, Stack, Text } from '../../src/components';
import { tableTitle } from './wording';

interface InvitationSheetProps {
  bill: Bill;
  open: boolean;
  onClose: () => void;
}

/** The bill's QR and code, large enough to be read from across the table. */
export function InvitationSheet({ bill, ...sheet }: InvitationSheetProps): ReactElement | null {
  const { t } = useTranslation();
  if (!bill.qrUrl || !bill.code) return null;
  return (
    <Sheet title={tableTitle(t, bill.table)} subtitle={bill.venue.name} {...sheet}>
      <Stack align="center">
        <QrCode value={bill.qrUrl} label={t('bills.invitation.qr')} size={240} />
        <Text variant="display" tabular selectable>
          {formatBillCode(bill.code)}
        </Text>
        <Text tone="quiet" align="center">
          {t('bills.invitation.hint')}
        </Text>
        <Text variant="caption" align="center" selectable>
          {bill.qrUrl}
        </Text>
      </Stack>
    </Sheet>
  );
}
