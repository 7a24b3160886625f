import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OrderLine, PreorderTarget } from '@samobranka/core/contract/preorders';
import { newId } from '../services/new-id';
import { paymentEnded } from './payment';
import { signedOut } from './signed-out';

type Pickup = Pick<PreorderTarget, 'pickupAt' | 'pickupName' | 'note'>;

/** One venue's order in the making. */
export interface Cart extends Pickup {
  /** Stays through retries, so that they pay for the same order. */
  id: string;
  venueId: string;
  venueName: string;
  /** With the names and prices that the guest saw, to tell them what has changed since. */
  lines: OrderLine[];
  usesPoints?: boolean;
}

export type CartVenue = Pick<Cart, 'venueId' | 'venueName'>;
/** Without an id, it is a new order. */
export type Refill = CartVenue & Pick<Cart, 'lines'> & Partial<Cart>;

const initialState: { cart: Cart | null } = { cart: null };

function withNewId<Payload>(payload: Payload): { payload: Payload & { id: string } } {
  return { payload: { id: newId(), ...payload } };
}

function unlessEmpty(cart: Cart, lines: OrderLine[]): Cart | null {
  return lines.length > 0 ? { ...cart, lines } : null;
}

export const cartSlice = createSlice({
  name: 'cart',
  initialState,
  reducers: (create) => ({
    /** A dish from another venue starts a new cart. */
    dishCounted: create.preparedReducer(
      withNewId<CartVenue & { line: OrderLine }>,
      (state, { payload: { line, ...fresh } }) => {
        const isSameVenue = state.cart?.venueId === fresh.venueId;
        const cart: Cart = (isSameVenue && state.cart) || { ...fresh, lines: [], pickupAt: null };
        const place = cart.lines.findIndex(({ menuItemId }) => menuItemId === line.menuItemId);
        cart.lines[place < 0 ? cart.lines.length : place] = line;
        const counted = cart.lines.filter(({ qty }) => qty > 0);
        state.cart = unlessEmpty(cart, counted);
      },
    ),
    dishesRemoved: create.reducer((state, { payload: ids }: PayloadAction<string[]>) => {
      if (!state.cart) return;
      const kept = state.cart.lines.filter(({ menuItemId }) => !ids.includes(menuItemId));
      state.cart = unlessEmpty(state.cart, kept);
    }),
    pickupChosen: create.reducer((state, { payload }: PayloadAction<Partial<Pickup>>) => {
      if (state.cart) Object.assign(state.cart, payload);
    }),
    pointsToggled: create.reducer((state, { payload }: PayloadAction<boolean>) => {
      if (state.cart) state.cart.usesPoints = payload;
    }),
    cartFilled: create.preparedReducer(withNewId<Refill>, (state, { payload }) => {
      state.cart = { pickupAt: null, ...payload };
    }),
    /** An order that was cancelled unpaid can never be paid, so its dishes become a new one. */
    orderLapsed: create.preparedReducer(withNewId<{ lapsedId: string }>, (state, { payload }) => {
      if (state.cart?.id === payload.lapsedId) state.cart.id = payload.id;
    }),
    cartEmptied: create.reducer(() => initialState),
  }),
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => initialState)
      .addCase(paymentEnded, (state, { payload }) =>
        payload.paidFor === state.cart?.id ? initialState : state,
      ),
  selectors: {
    selectCart: ({ cart }) => cart,
    selectQty: ({ cart }, dishId: string) =>
      cart?.lines.find(({ menuItemId }) => menuItemId === dishId)?.qty ?? 0,
  },
});

export const {
  dishCounted,
  dishesRemoved,
  pickupChosen,
  pointsToggled,
  cartFilled,
  orderLapsed,
  cartEmptied,
} = cartSlice.actions;
export const { selectCart, selectQty } = cartSlice.selectors;
