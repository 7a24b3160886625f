import type { NewSettlement, StaffBill } from '@samobranka/core/contract/staff-bills';
import { standingOf } from '@samobranka/core/rules/bill-standing';
import { formatRoubles } from '@samobranka/core/rules/money';
import { formatReceiptLine } from '@samobranka/core/rules/receipt-lines';
import { portionsFor, toReceiptLine } from '@samobranka/core/rules/shares';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Checkbox,
  ChoiceGrid,
  Money,
  Row,
  RowGroup,
  SectionTitle,
  Stack,
} from '../../../src/components';

export type NamedPurpose = Pick<NewSettlement, 'userId' | 'lineIds'>;

const PURPOSES: Record<string, NamedPurpose> = { table: {}, dishes: { lineIds: [] } };

interface PurposeChoiceProps {
  bill: StaffBill;
  value: NamedPurpose;
  onChange: (purpose: NamedPurpose) => void;
}

/** What cash pays for: the table as a whole, one member's share, or some dishes. */
export function PurposeChoice({
  bill,
  value: { userId, lineIds },
  onChange,
}: PurposeChoiceProps): ReactElement {
  const { t } = useTranslation();
  const debtors = bill.members.filter(({ share }) => share > 0);
  return (
    <>
      <SectionTitle title={t('bills.settle.purpose')} />
      <ChoiceGrid
        label={t('bills.settle.purpose')}
        options={[
          { value: 'table', label: t('bills.settle.forTable') },
          { value: 'dishes', label: t('bills.settle.forDishes') },
          ...debtors.map((member) => ({
            value: member.userId,
            label: `${member.displayName} · ${formatRoubles(member.share)}`,
          })),
        ]}
        value={userId ?? (lineIds ? 'dishes' : 'table')}
        onChange={(chosen) => onChange(PURPOSES[chosen] ?? { userId: chosen })}
      />
      {lineIds && (
        <RowGroup gap="xxs">
          {portionsFor(standingOf(bill), { everything: true }).map((unpaid) => {
            const { id } = unpaid.line;
            const receiptLine = toReceiptLine(unpaid);
            const others = lineIds.filter((lineId) => lineId !== id);
            return (
              <Row key={id}>
                <Stack grow>
                  <Checkbox
                    label={formatReceiptLine(receiptLine)}
                    value={lineIds.includes(id)}
                    onChange={(checked) =>
                      onChange({ lineIds: checked ? [...others, id] : others })
                    }
                  />
                </Stack>
                <Money variant="label" amount={receiptLine.amount} />
              </Row>
            );
          })}
        </RowGroup>
      )}
    </>
  );
}
