import type { Screens } from '../navigation/params';
import { BillLinesScreen } from './bill-lines/BillLinesScreen';
import { BillScreen } from './bill/BillScreen';
import type { BillParams } from './params';
import { PayBillScreen } from './pay-bill/PayBillScreen';
import { StaffBillScreen } from './staff-bill/StaffBillScreen';
import { TillKeysScreen } from './till-keys/TillKeysScreen';

export const billScreens: Screens<BillParams> = {
  PayBill: PayBillScreen,
  Bill: BillScreen,
  BillLines: BillLinesScreen,
  StaffBill: StaffBillScreen,
  TillKeys: TillKeysScreen,
};
