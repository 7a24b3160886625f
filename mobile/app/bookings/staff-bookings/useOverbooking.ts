import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../../src/components';
import { showFailure } from '../../../src/hooks/requests';
import type { ApiError } from '../../../src/services/api';

/** Gives a handler for a refusal: if only seats are short, it asks whether to exceed them. */
export function useOverbooking(): (error: ApiError, overbook: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();
  return async (error, overbook) => {
    if (error.code !== 'no_room') showFailure(error);
    else if (await confirm(t('bookings.staff.overbook', { returnObjects: true }))) overbook();
  };
}
