import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '@shiftlark/domain/enums';
import type { AppearanceChoice } from '../theme/palettes';

/** These belong to the device, so they outlast a sign-out. */
export interface Preferences {
  appearance: AppearanceChoice;
  language: Language | 'system';
}

const initialState: Preferences = { appearance: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    preferencesChanged: (state, { payload }: PayloadAction<Partial<Preferences>>) => ({
      ...state,
      ...payload,
    }),
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
