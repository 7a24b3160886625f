import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './signed-out';

interface PaymentProgress {
  /** Saved before the request is sent, so that its outcome can be read after a restart. */
  underWayId: string | null;
}

const initialState: PaymentProgress = { underWayId: null };

export const paymentSlice = createSlice({
  name: 'payment',
  initialState,
  reducers: {
    paymentBegan: (_state, { payload }: PayloadAction<string>) => ({ underWayId: payload }),
    /** `paidFor` is the bill or order, when the money was taken. */
    paymentEnded: (_state, _action: PayloadAction<{ paidFor: string | null }>) => initialState,
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { paymentBegan, paymentEnded } = paymentSlice.actions;
