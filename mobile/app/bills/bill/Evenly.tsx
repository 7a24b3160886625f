import { MAX_BILL_MEMBERS } from '@samobranka/core/contract/bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { evenOffer, worthOfParts } from '@samobranka/core/rules/share-breakdown';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BottomAction,
  Card,
  Divider,
  MoneyRow,
  Notice,
  Scroll,
  Text,
} from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { CountRow } from '../CountRow';
import type { BodyProps } from './body';
import { Members } from './Members';
import { PartsBar } from './PartsBar';
import { PayAction } from './PayAction';

export function Evenly({ seat, onRefresh }: BodyProps): ReactElement {
  const { bill, standing, userId } = seat;
  const { t } = useTranslation();
  const online = useOnline();
  const [suggested, setSuggested] = useState<number>();
  const offer = evenOffer(standing, userId, suggested ?? Math.max(bill.members.length, 2));
  const { parts, taken, most, isFixed, pool } = offer;

  const onePart = most > 0 ? worthOfParts(standing, { take: 1, parts }) : null;
  const hasPaid = bill.contributions.some((money) => money.userId === userId);
  const hasLooseCash = bill.contributions.some(
    (money) => money.method !== 'online' && !money.userId,
  );

  function takeParts(take: number, outOf = parts): void {
    setSuggested(outOf);
    if (take > 0) seat.choose({ lineId: null, wish: { take, parts: outOf } });
    else if (taken > 0) seat.choose({ lineId: null, wish: null });
  }

  return (
    <>
      <Scroll onRefresh={onRefresh}>
        <Card>
          <MoneyRow variant="subheading" label={t('bills.even.title')} amount={pool} />
          <Text variant="caption">
            {t(pool > 0 ? 'bills.even.hint' : 'bills.even.nothingLeft')}
          </Text>
          <PartsBar partCount={parts} ownCount={taken} availableCount={most} />
          <CountRow
            label={t('bills.divide.parts')}
            hint={isFixed ? t('bills.even.fixed') : null}
            value={parts}
            min={2}
            max={MAX_BILL_MEMBERS}
            disabled={isFixed || most === 0 || !online}
            onChange={(count) => takeParts(Math.min(taken, count), count)}
          />
          <CountRow
            label={t('bills.divide.myParts')}
            hint={t('bills.even.free', { free: Math.max(most - taken, 0), parts })}
            value={taken}
            max={most}
            disabled={!online}
            onChange={takeParts}
          />
          {onePart !== null && (
            <>
              <Divider />
              <MoneyRow label={t('bills.even.onePart')} amount={onePart} />
            </>
          )}
        </Card>
        {hasLooseCash && !isFixed && <Notice text={t('bills.even.countCash')} />}
        <Members seat={seat} />
      </Scroll>
      {taken === 0 && onePart !== null && !hasPaid ? (
        <BottomAction
          label={`${t('bills.even.takePart')} · ${formatRoubles(onePart)}`}
          onPress={() => takeParts(1)}
        />
      ) : (
        <PayAction seat={seat} scope="share" />
      )}
    </>
  );
}
