import { lineStatuses, type LineStatus } from '@samobranka/core/rules/line-status';
import { shareOf } from '@samobranka/core/rules/shares';
import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Scroll } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { useTheme } from '../../../src/theme';
import { selectClaimants } from '../LineSummary';
import type { BodyProps } from './body';
import { DishRow } from './DishRow';
import { DishSheet } from './DishSheet';
import { Members } from './Members';
import { PayAction } from './PayAction';

export function ByDishes({ seat, onRefresh }: BodyProps): ReactElement {
  const { bill, standing, userId, choose } = seat;
  const { t } = useTranslation();
  const { space } = useTheme();
  const online = useOnline();
  const [dividedId, setDividedId] = useState<string>();
  const mayJoinSplit = standing.evenSplit.parts !== null && standing.evenSplit.unclaimed.n > 0;

  const toggle = useCallback(
    ({ id: lineId, mark, note }: LineStatus) => {
      // Whoever taps a dish that others are sharing rarely means all that is left of it.
      if (note.kind === 'partly_left') setDividedId(lineId);
      else choose({ lineId, wish: mark === 'mine' ? null : { rest: true } });
    },
    [choose],
  );

  return (
    <>
      <Scroll onRefresh={onRefresh}>
        <Card gap="none" style={{ paddingVertical: space.xs }}>
          {lineStatuses(bill, standing, userId).map((line, index) => (
            <DishRow
              key={line.id}
              line={line}
              claimants={selectClaimants(bill.members, line.userIds)}
              isFirst={index === 0}
              locked={!online || line.mark === 'taken'}
              onToggle={toggle}
              onDivide={setDividedId}
            />
          ))}
        </Card>
        <Members seat={seat} />
      </Scroll>
      {shareOf(standing, userId) > 0 ? (
        <PayAction seat={seat} scope="share" />
      ) : (
        <PayAction
          seat={seat}
          scope="all"
          hint={t(`bills.pay.${mayJoinSplit ? 'orJoinSplit' : 'orChoose'}`)}
        />
      )}
      <DishSheet seat={seat} lineId={dividedId} onClose={() => setDividedId(undefined)} />
    </>
  );
}
