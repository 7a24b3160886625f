import { healthRoutes } from '@samobranka/core/contract/health';
import { SECOND } from '@samobranka/core/rules/time';
import { onlineManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useDevice, useSession } from '../hooks/services';

const PROBE_INTERVAL = 3 * SECOND;

/** Offline means that our server cannot be reached; only an answer from it ends that. */
export function Reachability(): null {
  const { connectivity } = useDevice();
  const { api } = useSession();

  useEffect(() => {
    // The client itself notes whether the server answered.
    const probe = (): void => {
      if (!onlineManager.isOnline()) api(healthRoutes.alive, {}).catch(() => undefined);
    };
    const timer = setInterval(probe, PROBE_INTERVAL);
    const unwatch = connectivity.watch((connected) =>
      connected ? probe() : onlineManager.setOnline(false),
    );
    return () => {
      clearInterval(timer);
      unwatch();
    };
  }, [api, connectivity]);

  return null;
}
