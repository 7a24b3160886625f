import { expect, it, jest } from '@jest/globals';
import { QueryClient, QueryObserver } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { toast } from 'sonner-native';
import { usePullToRefresh } from '../src/components/page/usePullToRefresh';
import { ApiError } from '../src/services/api';

jest.mock('sonner-native', () => ({ toast: { error: jest.fn() } }));

it('says why a pull to refresh failed, and stops spinning', async () => {
  const list = new QueryObserver(new QueryClient(), {
    queryKey: ['list'],
    queryFn: () => Promise.reject(new ApiError('internal', 'Что-то сломалось', 500)),
    retry: false,
    gcTime: Infinity,
  });
  const { result } = renderHook(() => usePullToRefresh(list.getCurrentResult().refetch));

  act(() => result.current?.props.onRefresh?.());
  await waitFor(() => expect(result.current?.props.refreshing).toBe(false));
  expect(toast.error).toHaveBeenCalledWith('Что-то сломалось');
});
