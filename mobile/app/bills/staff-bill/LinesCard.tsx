import type { StaffBill } from '@samobranka/core/contract/staff-bills';
import { standingOf } from '@samobranka/core/rules/bill-standing';
import { awaitsMoney } from '@samobranka/core/rules/bills';
import { lineStatuses, lineTitle, type LineStatus } from '@samobranka/core/rules/line-status';
import { totalOf } from '@samobranka/core/rules/money';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, Money, SectionTitle, Sheet, Tap } from '../../../src/components';
import { dotted } from '../../../src/i18n/dotted';
import { makeStyles } from '../../../src/theme';
import { isDeepEqual } from '../is-deep-equal';
import { LineSummary, selectClaimants, type Claimant } from '../LineSummary';
import { AddDishButton } from './buttons';
import { LineCorrection } from './LineCorrection';

interface LineRowProps {
  line: LineStatus;
  claimants: Claimant[];
  onOpen?: (lineId: string) => void;
}

const LineRow = memo(function LineRow({ line, claimants, onOpen }: LineRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { kind } = line.note;
  const names = claimants.map(({ name }) => name || t('bills.guest')).join(', ');
  const hasStatus = kind !== 'claimed' && kind !== 'partly_left' && kind !== 'partly_mine';
  const content = (
    <>
      <LineSummary
        title={lineTitle(line)}
        caption={dotted([hasStatus && t(`bills.note.${kind}`), names])}
        claimants={claimants}
      />
      <Money amount={totalOf([line])} />
    </>
  );
  if (!onOpen) return <View style={styles.row}>{content}</View>;
  return (
    <Tap style={styles.row} onPress={() => onOpen(line.id)}>
      {content}
      <Icon name="chevron-right" size={18} tone="quiet" />
    </Tap>
  );
}, isDeepEqual);

export function LinesCard({ bill }: { bill: StaffBill }): ReactElement {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState<string>();
  const opened = bill.lines.find(({ id }) => id === openId);
  const isUnpaid = awaitsMoney(bill.state);
  const closeSheet = (): void => setOpenId(undefined);

  return (
    <Card>
      <SectionTitle title={t('bills.staff.lines')} />
      <View>
        {lineStatuses(bill, standingOf(bill), '').map((line) => (
          <LineRow
            key={line.id}
            line={line}
            claimants={selectClaimants(bill.members, line.userIds)}
            onOpen={isUnpaid ? setOpenId : undefined}
          />
        ))}
      </View>
      {isUnpaid && <AddDishButton bill={bill} />}
      {opened && (
        <Sheet open title={lineTitle(opened)} onClose={closeSheet}>
          <LineCorrection bill={bill} line={opened} onDone={closeSheet} />
        </Sheet>
      )}
    </Card>
  );
}

const useStyles = makeStyles(({ colors, space }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.s,
    paddingVertical: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
}));
