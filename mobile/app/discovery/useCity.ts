import { cityById, defaultCity, type City } from '@samobranka/core/catalogue/cities';
import { meRoutes } from '@samobranka/core/contract/accounts';
import { useWrite } from '../../src/hooks/requests';
import { useMe } from '../../src/hooks/useMe';
import { preferred } from '../../src/state/preferences';
import { useAppDispatch, useAppSelector } from '../../src/state/store';

export function useCity(): { city: City; choose: (cityId: string) => void } {
  const dispatch = useAppDispatch();
  const chosen = useAppSelector((state) => state.preferences.city);
  const inProfile = useMe().data?.city;
  // The phone's own choice is what counts, so it holds even when the profile cannot be told.
  const updateProfile = useWrite(meRoutes.update, { onError: () => undefined });

  return {
    city: cityById(chosen ?? inProfile ?? defaultCity.id) ?? defaultCity,
    choose(city) {
      dispatch(preferred({ city }));
      updateProfile.mutate({ body: { city } });
    },
  };
}
