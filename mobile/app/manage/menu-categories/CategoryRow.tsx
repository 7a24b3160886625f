import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, ListRow, Row, Stack } from '../../../src/components';
import { useOnline } from '../../../src/hooks/useOnline';
import { useOwnDishes } from '../menu-editor/useOwnMenu';

interface CategoryRowProps {
  name: string;
  index: number;
  isLast: boolean;
  onMove: (newIndex: number) => void;
  onRename: () => void;
}

export function CategoryRow({
  name,
  index,
  isLast,
  onMove,
  onRename,
}: CategoryRowProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const dishCount = useOwnDishes().data?.filter((dish) => dish.category === name).length ?? 0;
  return (
    <Row>
      <Stack grow>
        <ListRow
          icon="edit-2"
          title={name}
          subtitle={t('menu.categories.dishes', { count: dishCount })}
          trailing={false}
          onPress={onRename}
        />
      </Stack>
      <IconButton
        haptic
        variant="muted"
        icon="arrow-up"
        label={t('menu.categories.up', { name })}
        disabled={!online || index === 0}
        onPress={() => onMove(index - 1)}
      />
      <IconButton
        haptic
        variant="muted"
        icon="arrow-down"
        label={t('menu.categories.down', { name })}
        disabled={!online || isLast}
        onPress={() => onMove(index + 1)}
      />
    </Row>
  );
}
