import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './signed-out';

interface PaymentProgress {
  /**
   * Each is saved before its request is sent, so that the outcome can be read after a restart.
   * There may be several: a guest can leave an order's payment waiting and pay a bill.
   */
  underWayIds: string[];
}

interface Ending {
  id: string;
  /** The bill or order, when the money was taken. */
  paidFor: string | null;
}

const initialState: PaymentProgress = { underWayIds: [] };

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    paymentBegan(state, { payload: id }: PayloadAction<string>) {
      if (!state.underWayIds.includes(id)) state.underWayIds.push(id);
    },
    paymentEnded(state, { payload }: PayloadAction<Ending>) {
      state.underWayIds = state.underWayIds.filter((id) => id !== payload.id);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { paymentBegan, paymentEnded } = paymentSlice.actions;
