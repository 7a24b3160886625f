import type { Purchase, ReceiptLine } from '@samobranka/core/contract/payments';
import { formatRoubles } from '@samobranka/core/rules/money';
import { classifyAdjustment, formatReceiptLine } from '@samobranka/core/rules/receipt-lines';
import type { TFunction } from 'i18next';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, MoneyRow, Stack, Text } from '../../src/components';
import { tableTitle } from '../bills/wording';

const MAX_UNCOLLAPSED_LINES = 6;
const COLLAPSED_LINE_COUNT = 4;

export function placeOf(t: TFunction, { venue, table }: Purchase): string {
  return `${venue.name} · ${table === null ? t('checkout.preorder') : tableTitle(t, table)}`;
}

interface PurchaseLinesProps extends PropsWithChildren {
  purchase: Purchase;
  /** What the guest saw before the total changed. */
  seen?: ReceiptLine[];
}

/** A long list is collapsed to keep the tip and the total in view, unless `seen` is given. */
export function PurchaseLines({
  purchase: { lines, adjustment },
  seen,
  children,
}: PurchaseLinesProps): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isCollapsed = lines.length > MAX_UNCOLLAPSED_LINES && !isExpanded && !seen;
  const visibleLines = isCollapsed ? lines.slice(0, COLLAPSED_LINE_COUNT) : lines;

  function describeChange({ name, amount }: ReceiptLine): string | null {
    if (!seen || seen.some((line) => line.name === name && line.amount === amount)) return null;
    const previous = seen.find((line) => line.name === name);
    return previous
      ? t('checkout.was', { amount: formatRoubles(previous.amount) })
      : t('checkout.added');
  }

  return (
    <Card>
      {visibleLines.map((line, index) => {
        const change = describeChange(line);
        return (
          <Stack key={index} gap="none">
            <MoneyRow label={formatReceiptLine(line)} amount={line.amount} />
            {change && (
              <Text variant="caption" tone="accent" align="right">
                {change}
              </Text>
            )}
          </Stack>
        );
      })}
      {isCollapsed && (
        <Button
          variant="plain"
          compact
          icon="chevron-down"
          label={t('checkout.moreLines', { count: lines.length - COLLAPSED_LINE_COUNT })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {adjustment !== 0 && (
        <MoneyRow
          label={t(`checkout.${classifyAdjustment(adjustment)}`)}
          amount={adjustment}
          tone="quiet"
        />
      )}
      {children}
    </Card>
  );
}
