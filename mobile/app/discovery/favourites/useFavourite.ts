import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import { postRoutes } from '@samobranka/core/contract/posts';
import type { Reply } from '@samobranka/core/contract/route';
import { onlineManager, useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { keyOf, showFailure, useRead } from '../../../src/hooks/requests';
import { useSession } from '../../../src/hooks/services';

const IDS_QUERY_KEY = keyOf(favouriteRoutes.ids, {});
const MUTATION_KEY = ['toggle-favourite'];
const OFFLINE_TOAST_ID = 'favourite-offline';

/** An optimistic toggle. `select` limits each update to the heart of `venueId`. */
export function useFavourite(venueId: string): { saved: boolean; toggleSaved: () => void } {
  const { t } = useTranslation();
  const { api, queryClient, refresh } = useSession();
  const { data: saved = false } = useRead(
    favouriteRoutes.ids,
    {},
    { keepOffline: true, select: ({ venueIds }) => venueIds.includes(venueId) },
  );

  function updateCachedIds(isSaved: boolean): void {
    queryClient.setQueryData<Reply<typeof favouriteRoutes.ids>>(IDS_QUERY_KEY, (cached) => {
      const otherIds = cached?.venueIds.filter((id) => id !== venueId) ?? [];
      return { venueIds: isSaved ? [...otherIds, venueId] : otherIds };
    });
  }

  const { mutate } = useMutation({
    mutationKey: MUTATION_KEY,
    // Mutations of one scope run serially, so quick taps reach the server in order.
    scope: { id: `favourite:${venueId}` },
    mutationFn: (shouldSave: boolean) =>
      api(shouldSave ? favouriteRoutes.save : favouriteRoutes.remove, { params: { venueId } }),
    async onMutate(shouldSave) {
      await queryClient.cancelQueries({ queryKey: IDS_QUERY_KEY });
      updateCachedIds(shouldSave);
    },
    onError(error, shouldSave) {
      updateCachedIds(!shouldSave);
      showFailure(error);
    },
    onSettled() {
      // A refetch would overwrite the optimistic updates of mutations that are still pending.
      if (queryClient.isMutating({ mutationKey: MUTATION_KEY }) > 1) return;
      void refresh('favourites');
      void queryClient.invalidateQueries({ queryKey: keyOf(postRoutes.feed) });
    },
  });

  function toggleSaved(): void {
    if (onlineManager.isOnline()) mutate(!saved);
    else toast.info(t('discovery.favourites.offline'), { id: OFFLINE_TOAST_ID });
  }

  return { saved, toggleSaved };
}
