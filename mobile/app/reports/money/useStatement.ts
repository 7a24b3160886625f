import {
  BYTE_ORDER_MARK,
  reportRoutes,
  statementFileName,
  type Period,
} from '@samobranka/core/contract/reports';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { toast } from 'sonner-native';
import { useDevice, useSession } from '../../../src/hooks/services';
import { ApiError } from '../../../src/services/api';

/** Downloads a period's statement and offers to save or send it. */
export function useStatement(): UseMutationResult<void, Error, Period> {
  const { t } = useTranslation();
  const { api } = useSession();
  const { files } = useDevice();
  return useMutation({
    async mutationFn(period: Period) {
      // Reading the reply as text has dropped the mark.
      const text = BYTE_ORDER_MARK + String(await api(reportRoutes.statement, { query: period }));
      await files.share({ name: statementFileName(period), mimeType: 'text/csv', text });
    },
    onError: (error: Error) =>
      toast.error(error instanceof ApiError ? error.message : t('reports.notSaved')),
  });
}
