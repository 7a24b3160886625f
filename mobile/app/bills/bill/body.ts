import type { Seat } from './useBill';

/** Each way of paying draws the whole body of the screen, with its own main action. */
export interface BodyProps {
  seat: Seat;
  onRefresh: () => Promise<unknown>;
}
