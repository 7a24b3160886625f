import { menuRoutes, type MenuItem, type WholeMenu } from '@samobranka/core/contract/menus';
import { formatRoubles } from '@samobranka/core/rules/money';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, DishPicture, ListRow, Row, Stack, Switch } from '../../../src/components';
import { keyOf, useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { dotted } from '../../../src/i18n/dotted';

export function DishRow({ dish, onEdit }: { dish: MenuItem; onEdit?: () => void }): ReactElement {
  const { t } = useTranslation();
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
            leading={<DishPicture name={dish.name} photo={dish.photo} size={52} />}
            title={dish.name}
            subtitle={dotted(facts)}
            tone={available ? undefined : 'quiet'}
            trailing={false}
            onPress={onEdit}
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
}
