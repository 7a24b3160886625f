import type { Screens } from '../navigation/params';
import { CheckoutScreen } from './checkout/CheckoutScreen';
import { LedgerScreen } from './loyalty/LedgerScreen';
import type { CheckoutParams } from './params';
import { ReceiptScreen } from './receipt/ReceiptScreen';
import { SavedCardsScreen } from './saved-cards/SavedCardsScreen';

export const checkoutScreens: Screens<CheckoutParams> = {
  Checkout: CheckoutScreen,
  Receipt: ReceiptScreen,
  SavedCards: SavedCardsScreen,
  Ledger: LedgerScreen,
};
