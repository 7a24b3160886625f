import { useNavigation } from '@react-navigation/native';
import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { awaitsMoney } from '@samobranka/core/rules/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Icon, Row, Tap, Text } from '../../../src/components';
import { useFormat } from '../../../src/hooks/useFormat';
import { dotted } from '../../../src/i18n/dotted';
import { makeStyles } from '../../../src/theme';
import { BillBadge } from '../BillBadge';
import { PaidBar, Remainder } from '../BillProgress';
import { AddDishButton, CloseButton, SettleButton } from '../staff-bill/buttons';
import { CodeAndQr } from '../staff-bill/CodeAndQr';
import { tableTitle } from '../wording';

function Summary({ bill }: { bill: StaffBill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const detail =
    bill.tips > 0
      ? t('bills.board.tips', { amount: formatRoubles(bill.tips) })
      : format.ago(bill.createdAt, bill.venue.utcOffsetMinutes);
  const parts = [formatRoubles(bill.total), detail, bill.reserved > 0 && t('bills.board.underWay')];
  return (
    <Text variant="caption" tabular>
      {dotted(parts)}
    </Text>
  );
}

/** In full, it has all that a waiter needs at the table: the QR, the code and the next steps. */
export function BoardCard({
  bill,
  isCurrent,
}: {
  bill: StaffBill;
  isCurrent: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  // Folding up when a colleague opens a newer bill would take an open sheet away with it.
  const [wasCurrent, setWasCurrent] = useState(isCurrent);
  if (isCurrent && !wasCurrent) setWasCurrent(true);
  const inFull = wasCurrent && awaitsMoney(bill.state);
  const title = tableTitle(t, bill.table);
  return (
    <Card aria-label={title}>
      <Tap
        onPress={() => navigation.navigate('StaffBill', { billId: bill.id })}
        style={styles.head}
      >
        <Row gap="xs">
          <Text variant="heading" grow lines={1}>
            {title}
          </Text>
          <BillBadge bill={bill} />
          <Icon name="chevron-right" size={18} tone="quiet" />
        </Row>
        {!inFull && <Summary bill={bill} />}
      </Tap>
      {inFull && (
        <>
          <CodeAndQr bill={bill}>
            <PaidBar bill={bill} />
            <Remainder bill={bill} />
          </CodeAndQr>
          <Row wrap>
            <AddDishButton bill={bill} />
            <SettleButton bill={bill} />
          </Row>
        </>
      )}
      {bill.state === 'paid' && <CloseButton bill={bill} />}
    </Card>
  );
}

const useStyles = makeStyles(({ space }) => ({
  // Reaches into the card's padding, to be a thumb high without pushing the rest down.
  head: {
    gap: space.xs,
    paddingTop: space.card,
    marginTop: -space.card,
    paddingBottom: space.s,
    marginBottom: -space.s,
  },
}));
