import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@samobranka/core/contract/common';
import { signedOut } from './signed-out';

export type ThemeChoice = 'system' | 'light' | 'dark';

interface Preferences {
  language: Language;
  theme: ThemeChoice;
  /** Null until the user picks one on this phone; the profile's city stands in. */
  city: string | null;
}

const initialState: Preferences = { language: 'ru', theme: 'system', city: null };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferred: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
  extraReducers: (builder) => {
    // Language and theme belong to the phone, and the next sign-in screen needs them.
    builder.addCase(signedOut, (state) => ({ ...state, city: null }));
  },
});

export const { preferred } = preferencesSlice.actions;
