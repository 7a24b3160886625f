import { favouriteRoutes } from '@samobranka/core/contract/favourites';
import type { Reply } from '@samobranka/core/contract/route';
import { useMutation } from '@tanstack/react-query';
import { keyOf, showFailure, useRead } from '../../../src/hooks/requests';
import { useSession } from '../../../src/hooks/services';

const IDS = keyOf(favouriteRoutes.ids, {});
const HEARTS = 'hearts';

/** Changes before the server answers, and goes back if it refuses. Only its own heart redraws. */
export function useFavourite(venueId: string): { saved: boolean; toggle: () => void } {
  const { api, queryClient, refresh } = useSession();
  const { data: saved = false } = useRead(
    favouriteRoutes.ids,
    {},
    { keepOffline: true, select: ({ venueIds }) => venueIds.includes(venueId) },
  );

  function show(asSaved: boolean): void {
    queryClient.setQueryData<Reply<typeof favouriteRoutes.ids>>(IDS, (known) => {
      const others = known?.venueIds.filter((id) => id !== venueId) ?? [];
      return { venueIds: asSaved ? [...others, venueId] : others };
    });
  }

  const { mutate } = useMutation({
    mutationKey: [HEARTS],
    // Quick taps reach the server in the order in which they were made.
    scope: { id: `${HEARTS}:${venueId}` },
    mutationFn: (save: boolean) =>
      api(save ? favouriteRoutes.save : favouriteRoutes.remove, { params: { venueId } }),
    async onMutate(save) {
      await queryClient.cancelQueries({ queryKey: IDS });
      show(save);
    },
    onError(error, save) {
      show(!save);
      showFailure(error);
    },
    onSettled() {
      // Reading the server while other taps are on their way would undo them for a moment.
      if (queryClient.isMutating({ mutationKey: [HEARTS] }) === 1)
        void refresh('favourites', 'posts');
    },
  });

  return { saved, toggle: () => mutate(!saved) };
}
