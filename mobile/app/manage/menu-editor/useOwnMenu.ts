import { menuRoutes, type MenuItem, type WholeMenu } from '@samobranka/core/contract/menus';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';

function useOwnMenu<Data>(select: (menu: WholeMenu) => Data): UseQueryResult<Data> {
  const id = useMe().data?.venueId ?? '';
  return useRead(menuRoutes.whole, { params: { id } }, { select, enabled: id !== '' });
}

const dishesOf = ({ items }: WholeMenu): MenuItem[] => items;
const categoriesOf = ({ items }: WholeMenu): string[] => [
  ...new Set(items.map((dish) => dish.category)),
];

export const useOwnDishes = (): UseQueryResult<MenuItem[]> => useOwnMenu(dishesOf);
export const useOwnCategories = (): UseQueryResult<string[]> => useOwnMenu(categoriesOf);
