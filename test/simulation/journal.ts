import type { Payment } from '@samobranka/core/contract/payments';
import { isUnresolved } from '@samobranka/core/rules/payments';

export type Tally = Record<string, number>;

export function count(tally: Tally, name: string, times = 1): void {
  tally[name] = (tally[name] ?? 0) + times;
}

/** What the people of the town did and were told, to be held against the database afterwards. */
export class Journal {
  /** The card charge that each payer agreed to, by payment. One entry is one attempt. */
  readonly agreedTotals = new Map<string, number>();
  /** The last that the server said of each payment. */
  readonly toldStates = new Map<string, Payment['state']>();
  /** The ids of other rows that the server said it had stored, by table. */
  readonly stored: Record<'bills' | 'settlements' | 'bookings', string[]> = {
    bills: [],
    settlements: [],
    bookings: [],
  };
  /** By route and outcome. */
  readonly replies: Tally = {};
  readonly faults: Tally = {};
  readonly problems: string[] = [];

  hear({ id, state }: Payment): void {
    const before = this.toldStates.get(id);
    // Replies to requests made at once may come in any order.
    if (before === undefined || isUnresolved(before)) this.toldStates.set(id, state);
    else if (!isUnresolved(state) && (before === 'failed') !== (state === 'failed')) {
      this.problems.push(`Payment ${id} was called ${before}, and then ${state}`);
    }
  }
}
