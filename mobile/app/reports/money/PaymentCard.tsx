import type { VenuePayment } from '@samobranka/core/contract/payments';
import { formatRoubles } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, IconButton, Money, Row, Stack, Text } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { dotted } from '../../../src/i18n/dotted';
import { useTheme } from '../../../src/theme';
import { REFUND_TONES } from '../../checkout/receipt/Receipt';
import { usePaymentLabels } from './usePaymentLabels';

interface PaymentCardProps {
  payment: VenuePayment;
  onRefund: () => void;
}

export function PaymentCard({ payment, onRefund }: PaymentCardProps): ReactElement {
  const { t } = useTranslation();
  const { size } = useTheme();
  const online = useOnline();
  const { title, paidAt } = usePaymentLabels(payment);
  const { tip, refund } = payment;

  return (
    <Card aria-label={title}>
      <Row gap="m">
        <Stack gap="xxs" grow>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="strong" lines={1}>
              {title}
            </Text>
            <Money
              amount={payment.total}
              tone={refund ? 'quiet' : 'text'}
              decoration={refund ? 'line-through' : undefined}
            />
          </Row>
          <Text variant="caption">
            {dotted([paidAt, tip > 0 && t('reports.withTip', { tip: formatRoubles(tip) })])}
          </Text>
        </Stack>
        {refund ? (
          // A spacer of the button's width keeps the amounts of all cards in one column.
          <View style={{ width: size.touch }} />
        ) : (
          <IconButton
            icon="corner-up-left"
            variant="muted"
            label={t('reports.refund.title')}
            disabled={!online}
            onPress={onRefund}
          />
        )}
      </Row>
      {refund && (
        <Row wrap>
          <Badge label={t(`reports.refund.${refund.state}`)} tone={REFUND_TONES[refund.state]} />
          <Text variant="caption">{dotted([payment.refundedByName, refund.reason])}</Text>
        </Row>
      )}
    </Card>
  );
}
