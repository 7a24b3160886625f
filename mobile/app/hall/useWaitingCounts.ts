import type { HallSection } from '../navigation/params';

/** How many bookings and orders wait for an answer from the user's venue. */
export function useWaitingCounts(): Partial<Record<HallSection, number>> {
  return {};
}
