import type { MenuItem } from '@samobranka/core/contract/menus';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Badge,
  DishBanner,
  Money,
  Notice,
  Row,
  ServerPhoto,
  Sheet,
  Stack,
  Text,
} from '../../../src/components';
import { makeStyles } from '../../../src/theme';

interface DishSheetProps extends PropsWithChildren {
  dish: MenuItem;
  onClose: () => void;
}

export function DishSheet({ dish, onClose, children }: DishSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Sheet open onClose={onClose} title={dish.name} subtitle={dish.weight}>
      <View style={styles.photo}>
        {dish.photo ? (
          <ServerPhoto photo={dish.photo} size="large" />
        ) : (
          <DishBanner name={dish.name} category={dish.category} />
        )}
      </View>
      {dish.description ? <Text>{dish.description}</Text> : null}
      {dish.allergens.length > 0 && (
        <Stack gap="xs">
          <Text variant="caption">{t('orders.dish.allergens')}</Text>
          <Row gap="xs" wrap>
            {dish.allergens.map((allergen) => (
              <Badge key={allergen} tone="waiting" label={t(`menu.allergens.${allergen}`)} />
            ))}
          </Row>
        </Stack>
      )}
      {dish.alcohol && <Notice tone="neutral" text={t('orders.dish.alcoholHint')} />}
      <Row justify="space-between" wrap>
        <Money amount={dish.price} variant="headline" />
        {dish.available ? children : <Badge label={t('orders.dish.soldOut')} />}
      </Row>
    </Sheet>
  );
}

const useStyles = makeStyles(({ radius }) => ({
  photo: { aspectRatio: 3 / 2, borderRadius: radius.card, overflow: 'hidden' },
}));
