import type { CallerKind } from '@samobranka/core/contract/route';

/** Who a request's token belongs to, read afresh for every request. */
export interface Caller {
  id: string;
  kind: CallerKind;
  displayName: string;
  city: string;
  venueId: string | null;
  isManager: boolean;
  tokenHash: string;
}

export interface StaffCaller extends Caller {
  venueId: string;
}
