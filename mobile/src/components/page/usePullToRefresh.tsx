import type { RefetchOptions } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { showFailure } from '../../hooks/requests';
import { useOnline } from '../../hooks/useOnline';
import { useTheme } from '../../theme';

/** Spins, and tells of a failure, only for the user's own pull; a refetch by itself is silent. */
export function usePullToRefresh(
  refresh?: (options: RefetchOptions) => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const online = useOnline();
  const [pulled, setPulled] = useState(false);
  if (!refresh) return undefined;

  return (
    <RefreshControl
      // Offline, a refetch waits for the network to return.
      refreshing={pulled && online}
      onRefresh={() => {
        setPulled(true);
        void refresh({ throwOnError: true })
          .catch(showFailure)
          .finally(() => setPulled(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
