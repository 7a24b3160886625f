import {
  staffBillRoutes,
  type BillChange,
  type LineFields,
  type StaffBill,
} from '@samobranka/core/contract/staff-bills';
import { lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles, totalOf } from '@samobranka/core/rules/money';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, CardBones, Loaded, Stack, Text } from '../../../src/components';
import { usePages } from '../../../src/hooks/requests';
import { useFormat } from '../../../src/hooks/useFormat';

const describe = (line: LineFields): string =>
  `${lineTitle(line)}, ${formatRoubles(totalOf([line]))}`;

function detailOf({ line, was, amount }: BillChange): string | null {
  if (line) return was ? `${describe(was)} → ${describe(line)}` : describe(line);
  return amount === null ? null : formatRoubles(amount);
}

export function History({ bill }: { bill: StaffBill }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const history = usePages(staffBillRoutes.history, { params: { id: bill.id } }, { whole: true });
  return (
    <Loaded query={history} skeleton={<CardBones count={1} lines={4} />} inline>
      {(changes) => (
        <Card gap="m">
          {changes.map((change) => (
            <Stack key={change.id} gap="none" accessible>
              <Text variant="label">
                {[t(`bills.history.${change.kind}`), detailOf(change)].filter(Boolean).join(': ')}
              </Text>
              <Text variant="caption">
                {format.dayTime(change.createdAt, bill.venue.utcOffsetMinutes)} ·{' '}
                {change.madeByName ?? t('bills.history.formerStaff')}
              </Text>
            </Stack>
          ))}
        </Card>
      )}
    </Loaded>
  );
}
