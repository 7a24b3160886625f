import { useNavigation } from '@react-navigation/native';
import { menuRoutes, type MenuItem, type WholeMenu } from '@samobranka/core/contract/menus';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useQueryClient } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Bone, Card, DishPicture, ListRow, Row, Stack, Switch } from '../../../src/components';
import { keyOf, useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { dotted } from '../../../src/i18n/dotted';
import { scaled } from '../../../src/theme';

const PICTURE_SIZE = 52;

interface DishRowProps {
  dish: MenuItem;
  editable: boolean;
}

export const DishRow = memo(function DishRow({ dish, editable }: DishRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const queryClient = useQueryClient();
  const change = useWrite(menuRoutes.changeDish, {
    // Otherwise the switch would flick back until the menu has been fetched again.
    onSuccess: (saved) =>
      queryClient.setQueriesData<WholeMenu>(
        { queryKey: keyOf(menuRoutes.whole) },
        (menu) =>
          menu && {
            ...menu,
            items: menu.items.map((item) => (item.id === saved.id ? saved : item)),
          },
      ),
  });
  const available = change.isPending ? Boolean(change.variables.body.available) : dish.available;
  const facts = [formatRoubles(dish.price), available ? dish.weight : t('menu.soldOut')];

  return (
    <Card padding="m">
      <Row>
        <Stack grow>
          <ListRow
            leading={
              <DishPicture
                name={dish.name}
                category={dish.category}
                photo={dish.photo}
                size={PICTURE_SIZE}
              />
            }
            title={dish.name}
            subtitle={dotted(facts)}
            tone={available ? undefined : 'quiet'}
            trailing={false}
            onPress={editable ? () => navigation.navigate('EditDish', { dish }) : undefined}
          />
        </Stack>
        <Switch
          bare
          label={t('menu.inStock', { dish: dish.name })}
          value={available}
          disabled={!online || change.isPending}
          onChange={(value) =>
            change.mutate({ params: { itemId: dish.id }, body: { available: value } })
          }
        />
      </Row>
    </Card>
  );
});

export function DishListSkeleton(): ReactElement {
  return (
    <>
      <Bone round width="30%" height={36} />
      <Bone width="25%" height={20} />
      {Array.from({ length: 5 }, (_, index) => (
        <Card key={index} padding="m">
          <Row gap="m">
            <Bone width={scaled(PICTURE_SIZE)} height={scaled(PICTURE_SIZE)} />
            <Stack gap="s" grow>
              <Bone width="80%" />
              <Bone width="45%" />
            </Stack>
            <Bone round width={50} height={30} />
          </Row>
        </Card>
      ))}
    </>
  );
}
