import { menuRoutes } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  IconButton,
  ListRow,
  Loaded,
  Page,
  Row,
  RowGroup,
  Scroll,
  Sheet,
  Stack,
  Text,
} from '../../../src/components';
import { showFailure, useWrite } from '../../../src/hooks/requests';
import { useOnline } from '../../../src/hooks/useOnline';
import { useOwnCategories } from '../menu-editor/useOwnMenu';
import { RenameForm } from './RenameForm';

export function MenuCategoriesScreen(): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const stored = useOwnCategories();
  // Rows move at once, and the scope sends quick moves to the server in their order.
  const [moved, setMoved] = useState<string[] | null>(null);
  const order = useWrite(menuRoutes.orderCategories, {
    scope: { id: 'category-order' },
    onError(error) {
      setMoved(null);
      showFailure(error);
    },
  });
  const [renamed, setRenamed] = useState<string | null>(null);
  const names = moved ?? stored.data ?? [];

  function move(name: string, to: number): void {
    const others = names.filter((other) => other !== name);
    const reordered = [...others.slice(0, to), name, ...others.slice(to)];
    setMoved(reordered);
    order.mutate({ body: { names: reordered } });
  }

  function finishRenaming(): void {
    setMoved(null);
    setRenamed(null);
  }

  return (
    <Page title={t('menu.categories.title')}>
      <Loaded query={stored}>
        {() => (
          <Scroll>
            <Text tone="quiet">{t('menu.categories.text')}</Text>
            <RowGroup>
              {names.map((name, place) => (
                <Row key={name} gap="none">
                  <Stack grow>
                    <ListRow
                      icon="edit-2"
                      title={name}
                      trailing={false}
                      onPress={() => setRenamed(name)}
                    />
                  </Stack>
                  <IconButton
                    haptic
                    icon="arrow-up"
                    label={t('menu.categories.up', { name })}
                    disabled={!online || place === 0}
                    onPress={() => move(name, place - 1)}
                  />
                  <IconButton
                    haptic
                    icon="arrow-down"
                    label={t('menu.categories.down', { name })}
                    disabled={!online || place === names.length - 1}
                    onPress={() => move(name, place + 1)}
                  />
                </Row>
              ))}
            </RowGroup>
          </Scroll>
        )}
      </Loaded>
      {renamed !== null && (
        <Sheet open title={renamed} onClose={() => setRenamed(null)}>
          <RenameForm name={renamed} onRenamed={finishRenaming} />
        </Sheet>
      )}
    </Page>
  );
}
