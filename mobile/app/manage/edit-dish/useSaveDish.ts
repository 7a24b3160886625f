import { dishFields, menuRoutes, type MenuItem } from '@samobranka/core/contract/menus';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import type { z } from 'zod';
import type { PickedFile } from '../../../src/device/ports/files';
import { showFailure } from '../../../src/hooks/requests';
import { useSession } from '../../../src/hooks/services';
import { newId } from '../../../src/services/new-id';

/** Without `available`, so that saving never brings back what the kitchen has just run out of. */
export const dishForm = dishFields.omit({ available: true });
export type DishForm = z.output<typeof dishForm>;

export type PhotoChoice = PickedFile | 'keep' | 'remove';

interface Edit {
  fields: DishForm;
  photo: PhotoChoice;
}

/** Saves the dish, then its photo. If the photo fails, saving again adds no second dish. */
export function useSaveDish(dish: MenuItem | undefined): UseMutationResult<void, unknown, Edit> {
  const session = useSession();
  const [id] = useState(() => dish?.id ?? newId());
  const params = { itemId: id };
  return useMutation({
    async mutationFn({ fields, photo }: Edit) {
      if (dish) await session.api(menuRoutes.changeDish, { params, body: fields });
      else await session.api(menuRoutes.addDish, { body: { ...fields, id } });
      if (photo === 'remove') await session.api(menuRoutes.removePhoto, { params });
      else if (photo !== 'keep')
        await session.api(menuRoutes.setPhoto, { params, body: photo.form });
    },
    onError: showFailure,
    onSettled: () => void session.refresh('menus', 'management'),
  });
}
