import { MAX_DENOMINATOR, type ClaimWish } from '@samobranka/core/contract/bills';
import { heldBy, worthOf, type LineStanding } from '@samobranka/core/rules/bill-standing';
import { grantClaim, roomFor } from '@samobranka/core/rules/claims';
import { lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles, totalOf } from '@samobranka/core/rules/money';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, ChoiceGrid, MainAction, Sheet } from '../../../src/components';
import { CountRow } from '../CountRow';
import { PartsBar } from './PartsBar';
import type { Seat } from './useBill';

interface DishFormProps {
  seat: Seat;
  dish: LineStanding;
  onClose: () => void;
}

/** Starts from the member's own claim, else from how the others cut the dish, else from one unit or a half. */
function firstGuess(
  { line, unpaid, covered }: LineStanding,
  userId: string,
): [take: number, parts: number] {
  const mine = unpaid.get(userId);
  const [model = covered] = mine ? [mine] : unpaid.values();
  const isWholeUnits = line.qty > 1 && line.qty % Number(model.d) === 0;
  const parts = isWholeUnits ? line.qty : Number(model.d);
  if (parts < 2 || parts > MAX_DENOMINATOR) return [1, 2];
  return [mine?.lt(1) ? mine.mul(parts).valueOf() : 1, parts];
}

function DishForm({ seat, dish, onClose }: DishFormProps): ReactElement {
  const { t } = useTranslation();
  const { line } = dish;
  const [[take, parts], setCut] = useState(() => firstGuess(dish, seat.userId));
  const [byUnits, setByUnits] = useState(parts === line.qty);

  const room = roomFor(dish, seat.userId);
  const availableCount = room.mul(parts).floor().valueOf();
  const wish = { numerator: take, denominator: parts };
  const granted = grantClaim(dish, seat.userId, wish);
  const priceOf = (fraction: typeof room): string => formatRoubles(worthOf([{ line, fraction }]));

  function finish(chosen: ClaimWish | null): void {
    seat.choose({ lineId: line.id, wish: chosen });
    onClose();
  }

  return (
    <>
      {line.qty > 1 && (
        <ChoiceGrid
          columns={2}
          label={t('bills.divide.how')}
          options={[
            { value: true, label: t('bills.divide.byUnits') },
            { value: false, label: t('bills.divide.equally') },
          ]}
          value={byUnits}
          onChange={(units) => {
            setByUnits(units);
            setCut([1, units ? line.qty : 2]);
          }}
        />
      )}
      <Card>
        <PartsBar partCount={parts} ownCount={take} availableCount={availableCount} />
        {!byUnits && (
          <CountRow
            label={t('bills.divide.parts')}
            value={parts}
            min={2}
            max={MAX_DENOMINATOR}
            onChange={(count) => setCut([Math.min(take, count), count])}
          />
        )}
        <CountRow
          label={t(byUnits ? 'bills.divide.myUnits' : 'bills.divide.myParts')}
          hint={byUnits ? t('bills.divide.each', { amount: formatRoubles(line.price) }) : null}
          value={take}
          min={1}
          max={availableCount}
          onChange={(count) => setCut([count, parts])}
        />
      </Card>
      <MainAction
        label={
          granted ? t('bills.divide.take', { amount: priceOf(granted) }) : t('bills.even.takePart')
        }
        blockedBy={!granted && t('bills.divide.tooMuch')}
        onPress={() => finish(wish)}
      />
      {room.n > 0 && room.lt(1) && (
        <Button
          variant="secondary"
          needsNetwork
          label={t('bills.divide.rest', { amount: priceOf(room) })}
          onPress={() => finish({ rest: true })}
        />
      )}
      {heldBy(dish, seat.userId).n > 0 && (
        <Button
          variant="plain"
          needsNetwork
          label={t('bills.divide.giveUp')}
          onPress={() => finish(null)}
        />
      )}
    </>
  );
}

/** Claims some units of a line, or an equal share of it. */
export function DishSheet(
  props: Omit<DishFormProps, 'dish'> & { lineId?: string },
): ReactElement | null {
  const dish = props.seat.standing.lines.find(({ line }) => line.id === props.lineId);
  if (!dish) return null;
  return (
    <Sheet
      open
      title={lineTitle(dish.line)}
      subtitle={formatRoubles(totalOf([dish.line]))}
      onClose={props.onClose}
    >
      <DishForm {...props} dish={dish} />
    </Sheet>
  );
}
