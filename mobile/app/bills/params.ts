export type BillParams = {
  PayBill: { venueId?: string; token?: string } | undefined;
  Bill: { billId: string };
  /** Opens a new bill, or adds to the one that is given. */
  BillLines: { billId: string; table: string } | undefined;
  StaffBill: { billId: string };
  TillKeys: undefined;
};
