import { useNavigation } from '@react-navigation/native';
import type { WholeMenu } from '@samobranka/core/contract/menus';
import { formatRoubles } from '@samobranka/core/rules/money';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DishPicture,
  IconButton,
  ListRow,
  Money,
  Row,
  RowGroup,
  Stack,
  Text,
} from '../../../src/components';
import { dishesRemoved } from '../../../src/state/cart';
import { useAppDispatch } from '../../../src/state/store';
import { DishCounter } from '../menu/DishCounter';
import type { PricedLine } from './price-cart';

export const LINE_PICTURE = 56;

type Venue = WholeMenu['venue'];

const Line = memo(function Line({ venue, ...line }: PricedLine & { venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { menuItemId, dish, name, qty, price, seenPrice, orderable } = line;
  const picture = (
    <DishPicture name={name} category={dish?.category} photo={dish?.photo} size={LINE_PICTURE} />
  );

  if (!dish || !orderable) {
    return (
      <ListRow
        leading={picture}
        title={name}
        subtitle={t('orders.cart.gone')}
        tone="bad"
        trailing={
          <IconButton
            icon="trash-2"
            variant="muted"
            label={t('orders.cart.remove', { name })}
            onPress={() => dispatch(dishesRemoved([menuItemId]))}
          />
        }
      />
    );
  }
  return (
    <Row gap="m">
      {picture}
      <Stack gap="xxs" grow>
        <Text variant="label">{name}</Text>
        {price !== seenPrice && (
          <Text variant="caption" tone="accent">
            {t('checkout.was', { amount: formatRoubles(seenPrice * qty) })}
          </Text>
        )}
        <Row gap="none" justify="flex-end" wrap>
          <Money amount={price * qty} style={styles.sum} />
          <DishCounter dish={dish} venue={venue} />
        </Row>
      </Stack>
    </Row>
  );
});

export function CartLines({ lines, venue }: { lines: PricedLine[]; venue: Venue }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup gap="m">
      {lines.map((line) => (
        <Line key={line.menuItemId} {...line} venue={venue} />
      ))}
      <ListRow
        icon="plus"
        title={t('orders.cart.addMore')}
        onPress={() => navigation.navigate('Menu', { venueId: venue.id }, { pop: true })}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({ sum: { flexGrow: 1 } });
