import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Currency } from '@/lib/api/types';

interface ViewState {
  /** The choice of the currency switch, which all screens share. */
  currency: Currency | null;
}

const initialState: ViewState = { currency: null };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    currencySelected(state, { payload }: PayloadAction<Currency>) {
      state.currency = payload;
    },
  },
});

export const { currencySelected } = viewSlice.actions;
