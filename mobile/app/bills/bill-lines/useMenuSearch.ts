import { menuRoutes, type MenuItem } from '@samobranka/core/contract/menus';
import { foldText } from '@samobranka/core/rules/folding';
import { useMemo, useState } from 'react';
import { usePages, type PagedQuery } from '../../../src/hooks/requests';
import { useMe } from '../../../src/hooks/useMe';

interface MenuSearch {
  menu: PagedQuery<MenuItem>;
  dishes: MenuItem[] | undefined;
  search: string;
  setSearch: (search: string) => void;
}

/** The menu of the user's own venue, narrowed as they type. */
export function useMenuSearch(): MenuSearch {
  const venueId = useMe().data?.venueId ?? '';
  const menu = usePages(menuRoutes.list, { params: { id: venueId } }, { whole: true });
  const [search, setSearch] = useState('');

  const named = useMemo(
    () => menu.data?.map((item) => ({ item, key: foldText(item.name) })),
    [menu.data],
  );
  const dishes = useMemo(() => {
    const words = foldText(search).split(' ');
    return named
      ?.filter(({ key }) => words.every((word) => key.includes(word)))
      .map(({ item }) => item);
  }, [named, search]);

  return { menu, dishes, search, setSearch };
}
