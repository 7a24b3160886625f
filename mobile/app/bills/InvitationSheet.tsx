import type { Bill } from '@samobranka/core/contract/bills';
import { formatBillCode } from '@samobranka/core/rules/bills';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, QrCode, Sheet, Stack, Text } from '../../src/components';
import { shareText } from '../../src/services/hand-off';
import { scaled } from '../../src/theme';
import { tableTitle } from './wording';

interface InvitationSheetProps {
  bill: Bill;
  open: boolean;
  onClose: () => void;
}

/** The bill's QR and code, large enough to be read from across the table. */
export function InvitationSheet({ bill, ...sheet }: InvitationSheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { qrUrl, code } = bill;
  if (!qrUrl || !code) return null;
  return (
    <Sheet title={tableTitle(t, bill.table)} subtitle={bill.venue.name} {...sheet}>
      <Stack align="center">
        <QrCode value={qrUrl} label={t('bills.invitation.qr')} size={scaled(240)} />
        <Text variant="display" tabular selectable>
          {formatBillCode(code)}
        </Text>
        <Text tone="quiet" align="center">
          {t('bills.invitation.hint')}
        </Text>
      </Stack>
      <Text variant="badge" tone="quiet" align="center" selectable>
        {qrUrl}
      </Text>
      <Button
        variant="secondary"
        icon="share"
        label={t('bills.invitation.share')}
        onPress={() => shareText(qrUrl)}
      />
    </Sheet>
  );
}
