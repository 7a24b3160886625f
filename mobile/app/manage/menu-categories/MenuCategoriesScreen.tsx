import { menuRoutes } from '@samobranka/core/contract/menus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Loaded,
  Page,
  RowGroup,
  RowGroupSkeleton,
  Scroll,
  Sheet,
  Text,
} from '../../../src/components';
import { showFailure, useWrite } from '../../../src/hooks/requests';
import type { ScreenProps } from '../../navigation/params';
import { useOwnCategories } from '../menu-editor/useOwnMenu';
import { CategoryRow } from './CategoryRow';
import { RenameForm } from './RenameForm';

export function MenuCategoriesScreen({ navigation }: ScreenProps<'MenuCategories'>): ReactElement {
  const { t } = useTranslation();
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

  function moveCategory(name: string, newIndex: number): void {
    const others = names.filter((other) => other !== name);
    const reordered = [...others.slice(0, newIndex), name, ...others.slice(newIndex)];
    setMoved(reordered);
    order.mutate({ body: { names: reordered } });
  }

  function finishRenaming(): void {
    setMoved(null);
    setRenamed(null);
  }

  return (
    <Page title={t('menu.categories.title')}>
      <Loaded query={stored} skeleton={<RowGroupSkeleton leading={20} />}>
        {() => (
          <Scroll>
            {names.length === 0 ? (
              <EmptyState
                illustration="plate"
                title={t('menu.categories.empty')}
                text={t('menu.categories.howToAdd')}
                action={{
                  label: t('menu.dish.add'),
                  onPress: () => navigation.navigate('EditDish', {}),
                }}
              />
            ) : (
              <>
                <Text tone="quiet">{t('menu.categories.text')}</Text>
                <RowGroup>
                  {names.map((name, index) => (
                    <CategoryRow
                      key={name}
                      name={name}
                      index={index}
                      isLast={index === names.length - 1}
                      onMove={(newIndex) => moveCategory(name, newIndex)}
                      onRename={() => setRenamed(name)}
                    />
                  ))}
                </RowGroup>
                <Text variant="caption">{t('menu.categories.howToAdd')}</Text>
              </>
            )}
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
