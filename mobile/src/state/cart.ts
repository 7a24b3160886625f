import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CartLine, PreorderTarget } from '@samobranka/core/contract/preorders';
import { newId } from '../services/new-id';
import { paymentEnded } from './payment';
import { signedOut } from './signed-out';

/** One venue's order in the making. Its id stays through retries, so they pay for the same order. */
type Order = Omit<PreorderTarget, 'type'>;
export type PickupDetails = Pick<Order, 'pickupAt' | 'pickupName' | 'note'>;

const initialState: { order: Order | null } = { order: null };

function withNewId<Payload>(payload: Payload): { payload: Payload & { id: string } } {
  return { payload: { id: newId(), ...payload } };
}

type Chosen = CartLine & { venueId: string };
type Refill = Partial<Order> & Pick<Order, 'venueId' | 'lines'>;

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: (create) => ({
    /** A dish from another venue starts a new cart. */
    dishCounted: create.preparedReducer(withNewId<Chosen>, (state, { payload }) => {
      const { id, venueId, ...line } = payload;
      const order: Order =
        state.order?.venueId === venueId ? state.order : { id, venueId, lines: [], pickupAt: null };
      const place = order.lines.findIndex(({ menuItemId }) => menuItemId === line.menuItemId);
      order.lines[place < 0 ? order.lines.length : place] = line;
      order.lines = order.lines.filter(({ qty }) => qty > 0);
      state.order = order.lines.length > 0 ? order : null;
    }),
    /** Without an id, it is a new order. */
    cartFilled: create.preparedReducer(withNewId<Refill>, (state, { payload }) => {
      state.order = { pickupAt: null, ...payload };
    }),
    pickupChosen: create.reducer((state, { payload }: PayloadAction<Partial<PickupDetails>>) => {
      if (state.order) Object.assign(state.order, payload);
    }),
  }),
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(paymentEnded, (state, { payload }) =>
        payload.paidFor === state.order?.id ? initialState : state,
      ),
  selectors: {
    selectCart: createSelector(
      (state: typeof initialState) => state.order,
      (order): PreorderTarget | null => order && { type: 'preorder', ...order },
    ),
  },
});

export const { dishCounted, cartFilled, pickupChosen } = cartSlice.actions;
export const { selectCart } = cartSlice.selectors;
