import type { ContactKind } from '@samobranka/core/contract/contacts';

/** These two serve signing in, and adding a contact once signed in. */
export type ProofParams = {
  Code: { phone: string; waitSeconds: number };
  LinkSent: { email: string; waitSeconds: number };
};

export type AccountParams = ProofParams & {
  Inbox: undefined;
  ChangeContact: { kind: ContactKind };
  NotificationSettings: undefined;
  DeleteData: undefined;
};
