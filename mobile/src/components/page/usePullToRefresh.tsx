import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useOnline } from '../../hooks/useOnline';
import { useTheme } from '../../theme';

/** Spins only for the user's own pull, never for a refetch in the background. */
export function usePullToRefresh(
  refresh?: () => Promise<unknown>,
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
        void refresh().finally(() => setPulled(false));
      }}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.card}
    />
  );
}
