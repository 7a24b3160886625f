import { formatPart, helpingOf, lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles, totalOf, type Kopecks } from '@samobranka/core/rules/money';
import { breakdownOf, type ShareBreakdown } from '@samobranka/core/rules/share-breakdown';
import type { TFunction } from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Icon, MoneyRow, Sheet, Text } from '../../../src/components';
import { BarLink } from '../BarLink';
import type { Seat } from './useBill';

interface Term {
  label: string;
  amount: Kopecks;
  /** How it reads in the one-line formula, if not as its amount. */
  short?: string;
}

function termsOf(
  t: TFunction,
  { dishes, even, coveredByOthers, rounding }: ShareBreakdown,
): Term[] {
  const terms = dishes.map(({ line, fraction, amount }): Term => {
    const helping = helpingOf(line, fraction);
    if ('units' in helping) return { label: lineTitle({ ...line, qty: helping.units }), amount };
    const whole = formatRoubles(totalOf([line]));
    const short = t('bills.sum.partOf', { part: formatPart(helping.part), whole });
    return { label: `${lineTitle(line)}, ${short}`, short, amount };
  });
  if (even) terms.push({ label: t('bills.sum.even', even), amount: even.amount });
  if (coveredByOthers) terms.push({ label: t('bills.paidForTable'), amount: coveredByOthers });
  if (rounding) terms.push({ label: t('bills.sum.rounding'), amount: rounding });
  return terms;
}

/** `640 ₽ + ⅓ от 600 ₽` */
function formulaOf(terms: Term[]): string {
  return terms
    .map(({ amount, short = formatRoubles(Math.abs(amount)) }, index) =>
      index === 0 ? short : `${amount < 0 ? '−' : '+'} ${short}`,
    )
    .join(' ');
}

/** How the guest's own sum is made up: a line above the button, which opens in full. */
export function MySum({ seat }: { seat: Seat }): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const breakdown = breakdownOf(seat.standing, seat.userId);
  const terms = termsOf(t, breakdown);
  const formula = formulaOf(terms);

  return (
    <>
      <BarLink aria-label={`${t('bills.sum.title')}: ${formula}`} onPress={() => setOpen(true)}>
        <Text variant="caption" lines={1} tabular>
          {formula}
        </Text>
        <Icon name="info" size={14} tone="quiet" />
      </BarLink>
      <Sheet open={open} onClose={() => setOpen(false)} title={t('bills.sum.title')}>
        <Card>
          {terms.map(({ label, amount }, index) => (
            <MoneyRow key={index} label={label} amount={amount} />
          ))}
          <Divider />
          <MoneyRow variant="heading" label={t('bills.sum.mine')} amount={breakdown.due} />
        </Card>
        <Text variant="caption">
          {t(breakdown.rounding ? 'bills.sum.whyRounding' : 'bills.sum.next')}
        </Text>
      </Sheet>
    </>
  );
}
