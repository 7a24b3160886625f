import type { MenuItem } from '@samobranka/core/contract/menus';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dimensions, View } from 'react-native';
import { Badge, Card, DishPicture, Money, Tap, Text } from '../../../src/components';
import { dotted } from '../../../src/i18n/dotted';
import { makeStyles } from '../../../src/theme';

/** Smaller on a narrow phone, so that a four-digit price and the stepper fit on one line. */
export const DISH_PICTURE = Dimensions.get('window').width < 360 ? 68 : 88;

interface DishCardProps extends PropsWithChildren {
  dish: MenuItem;
  onOpen: () => void;
}

/** Children, such as a stepper, stand opposite the price until the dish sells out. */
export function DishCard({ dish, onOpen, children }: DishCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const tone = dish.available ? 'text' : 'quiet';
  const about = dotted([dish.weight, dish.description]);
  return (
    <Card gap="m" padding="m" style={styles.card}>
      {/* The name is the same button, so screen readers skip this one. */}
      <Tap aria-hidden tabIndex={-1} onPress={onOpen} style={!dish.available && styles.faded}>
        <DishPicture
          name={dish.name}
          category={dish.category}
          photo={dish.photo}
          size={DISH_PICTURE}
        />
      </Tap>
      <View style={styles.words}>
        <Tap onPress={onOpen} style={styles.name}>
          <Text variant="strong" tone={tone} lines={2}>
            {dish.name}
          </Text>
          {about ? (
            <Text variant="caption" lines={2}>
              {about}
            </Text>
          ) : null}
        </Tap>
        <View style={styles.foot}>
          <Money amount={dish.price} tone={tone} style={styles.price} />
          {dish.available ? children : <Badge label={t('orders.dish.soldOut')} />}
        </View>
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ size, space }) => ({
  card: { flexDirection: 'row' },
  faded: { opacity: 0.5 },
  words: { flex: 1 },
  name: { flexGrow: 1, minHeight: size.touch },
  foot: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginTop: space.xs,
  },
  price: { flexGrow: 1 },
}));
