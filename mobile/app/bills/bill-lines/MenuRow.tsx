import type { MenuItem } from '@samobranka/core/contract/menus';
import { MAX_LINE_QTY } from '@samobranka/core/contract/staff-bills';
import { formatRoubles } from '@samobranka/core/rules/money';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DishPicture, Icon, ListRow, Row, Stack, Stepper } from '../../../src/components';
import { dotted } from '../../../src/i18n/dotted';
import { haptics } from '../../../src/services/haptics';
import { useTheme } from '../../../src/theme';
import type { PutLine } from './useDraft';

interface MenuRowProps {
  item: MenuItem;
  qty: number;
  onChange: PutLine;
}

export const MenuRow = memo(function MenuRow({ item, qty, onChange }: MenuRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, space } = useTheme();
  const { id: key, name, price } = item;
  const setQty = (count: number): void =>
    onChange({ key, name, price, qty: count, isTyped: false });

  function addOne(): void {
    haptics.choice();
    setQty(Math.min(qty + 1, MAX_LINE_QTY));
  }

  return (
    <Card padding="s" style={qty > 0 && { paddingLeft: space.card, borderColor: colors.primary }}>
      <Row>
        <Stack grow>
          <ListRow
            leading={qty === 0 && <DishPicture name={name} photo={item.photo} size={44} />}
            title={name}
            subtitle={dotted([formatRoubles(price), !item.available && t('bills.draft.soldOut')])}
            trailing={
              qty === 0 && (
                <Stack padding="m">
                  <Icon name="plus" tone="primary" />
                </Stack>
              )
            }
            onPress={addOne}
          />
        </Stack>
        {qty > 0 && <Stepper label={name} value={qty} max={MAX_LINE_QTY} onChange={setQty} />}
      </Row>
    </Card>
  );
});
