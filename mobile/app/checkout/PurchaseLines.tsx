import type { Purchase, ReceiptLine } from '@samobranka/core/contract/payments';
import { formatPart, lineTitle } from '@samobranka/core/rules/line-status';
import { formatRoubles, ROUBLE } from '@samobranka/core/rules/money';
import type { TFunction } from 'i18next';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, MoneyRow, Stack, Text } from '../../src/components';
import { tableTitle } from '../bills/wording';

export function placeOf(t: TFunction, { venue, table }: Purchase): string {
  return `${venue.name} · ${table === null ? t('checkout.preorder') : tableTitle(t, table)}`;
}

function titleOf(line: ReceiptLine): string {
  return line.part ? `${line.name}, ${formatPart(line.part)}` : lineTitle(line);
}

function causeOf(adjustment: number): 'rounding' | 'alreadyPaid' | 'remainder' {
  if (Math.abs(adjustment) < ROUBLE) return 'rounding';
  return adjustment < 0 ? 'alreadyPaid' : 'remainder';
}

interface PurchaseLinesProps extends PropsWithChildren {
  purchase: Purchase;
  /** What the guest saw before the total changed. */
  seen?: ReceiptLine[];
}

export function PurchaseLines({
  purchase: { lines, adjustment },
  seen,
  children,
}: PurchaseLinesProps): ReactElement {
  const { t } = useTranslation();

  function changeOf({ name, amount }: ReceiptLine): string | null {
    if (!seen || seen.some((line) => line.name === name && line.amount === amount)) return null;
    const was = seen.find((line) => line.name === name);
    return was ? t('checkout.was', { amount: formatRoubles(was.amount) }) : t('checkout.added');
  }

  return (
    <Card>
      {lines.map((line, index) => {
        const change = changeOf(line);
        return (
          <Stack key={index} gap="none">
            <MoneyRow label={titleOf(line)} amount={line.amount} />
            {change && (
              <Text variant="caption" tone="accent" align="right">
                {change}
              </Text>
            )}
          </Stack>
        );
      })}
      {adjustment !== 0 && (
        <MoneyRow label={t(`checkout.${causeOf(adjustment)}`)} amount={adjustment} tone="quiet" />
      )}
      {children}
    </Card>
  );
}
