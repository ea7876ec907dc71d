import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Currency } from '@/lib/api/types';

interface ViewState {
  /** The choice of the currency switch, which all screens share. */
  currency: Currency | null;
  /** The record that a form saved last, until a list has checked it against its filters. */
  savedRecordId: string | null;
}

const initialState: ViewState = { currency: null, savedRecordId: null };

export const viewSlice = createSlice({
  name: 'view',
  initialState,
  reducers: {
    currencySelected(state, { payload }: PayloadAction<Currency>) {
      state.currency = payload;
    },
    savedRecordChanged(state, { payload }: PayloadAction<string | null>) {
      state.savedRecordId = payload;
    },
  },
});

export const { currencySelected, savedRecordChanged } = viewSlice.actions;
