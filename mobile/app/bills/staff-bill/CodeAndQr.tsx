import type { Bill } from '@samobranka/core/contract/bills';
import { formatBillCode } from '@samobranka/core/rules/bills';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QrCode, Row, Stack, Tap, Text } from '../../../src/components';
import { scaled } from '../../../src/theme';
import { InvitationSheet } from '../InvitationSheet';

/** Children stand under the code. */
export function CodeAndQr({ bill, children }: PropsWithChildren<{ bill: Bill }>): ReactElement {
  const { t } = useTranslation();
  const [enlarged, setEnlarged] = useState(false);
  return (
    <Row gap="m">
      {bill.qrUrl && (
        <Tap aria-label={t('bills.invitation.enlarge')} onPress={() => setEnlarged(true)}>
          <QrCode value={bill.qrUrl} label={t('bills.invitation.qr')} size={scaled(92)} />
        </Tap>
      )}
      <Stack gap="xs" grow>
        {bill.code ? (
          <Text variant="title" tabular>
            {formatBillCode(bill.code)}
          </Text>
        ) : (
          <Text>{t('bills.invitation.expired')}</Text>
        )}
        {children}
      </Stack>
      <InvitationSheet bill={bill} open={enlarged} onClose={() => setEnlarged(false)} />
    </Row>
  );
}
