import { SECOND } from '@samobranka/core/rules/time';
import { useEffect, useState } from 'react';

/** The time, renewed every `interval`, so that deadlines pass on a screen that is left open. */
export function useNow(interval = 20 * SECOND): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}
