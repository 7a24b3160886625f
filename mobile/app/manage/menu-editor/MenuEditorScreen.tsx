import { foldText } from '@samobranka/core/rules/folding';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomAction, Chip, Page, PagedList, Strip } from '../../../src/components';
import { useMe } from '../../../src/hooks/useMe';
import { SearchField } from '../../discovery/discover/SearchField';
import type { ScreenProps } from '../../navigation/params';
import { DishListSkeleton, DishRow } from './DishRow';
import { useOwnDishes } from './useOwnMenu';

export function MenuEditorScreen({ navigation }: ScreenProps<'MenuEditor'>): ReactElement {
  const { t } = useTranslation();
  const { isManager = false, venue } = useMe().data ?? {};
  const menu = useOwnDishes();
  const [search, setSearch] = useState('');
  const [soldOutOnly, setSoldOutOnly] = useState(false);
  const searchText = foldText(search);
  const dishes = menu.data;
  const shown = useMemo(
    () =>
      dishes
        ?.filter((dish) => !soldOutOnly || !dish.available)
        .filter(
          (dish) => !searchText || foldText(`${dish.name} ${dish.category}`).includes(searchText),
        ),
    [dishes, soldOutOnly, searchText],
  );
  const hasDishes = Boolean(dishes?.length);
  const importing = {
    label: t('menu.import.title'),
    onPress: () => navigation.navigate('MenuImport'),
  };

  return (
    <Page
      title={t('menu.title')}
      subtitle={venue?.name}
      header={
        (hasDishes || menu.isLoading) && (
          <SearchField label={t('menu.search')} onSearch={setSearch} />
        )
      }
    >
      <PagedList
        query={menu}
        items={shown}
        header={
          hasDishes && (
            <Strip>
              <Chip
                label={t('menu.stopList', {
                  dishes: dishes?.filter((dish) => !dish.available).length,
                })}
                selected={soldOutOnly}
                onPress={() => setSoldOutOnly(!soldOutOnly)}
              />
              {isManager && (
                <Chip
                  role="button"
                  label={t('menu.categories.title')}
                  onPress={() => navigation.navigate('MenuCategories')}
                />
              )}
              {isManager && (
                <Chip role="button" icon="upload" {...importing} label={t('menu.import.short')} />
              )}
            </Strip>
          )
        }
        sectionOf={(dish) => dish.category}
        row={(dish) => <DishRow dish={dish} editable={isManager} />}
        skeleton={<DishListSkeleton />}
        empty={
          hasDishes
            ? {
                illustration: searchText ? 'magnifier' : 'party',
                title: t(searchText ? 'menu.notFound' : 'menu.allAvailable'),
                text: t(searchText ? 'menu.notFoundText' : 'menu.allAvailableText'),
              }
            : {
                illustration: 'plate',
                title: t('menu.empty'),
                text: t(isManager ? 'menu.emptyForManager' : 'menu.emptyForStaff'),
                action: isManager
                  ? { ...importing, icon: 'upload', variant: 'secondary' }
                  : undefined,
              }
        }
      />
      {isManager && (
        <BottomAction
          icon="plus"
          label={t('menu.dish.add')}
          needsNetwork={false}
          onPress={() => navigation.navigate('EditDish', {})}
        />
      )}
    </Page>
  );
}
