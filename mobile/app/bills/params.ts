export type BillParams = {
  PayBill: { venueId?: string; token?: string } | undefined;
  Bill: { billId: string };
  TillKeys: undefined;
};
