import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { WorkDayRecord } from '@shiftlark/domain/schemas/work-days';
import { sessionEnded } from './session';

/** The signed-in member's latest work days and coming shifts, kept so that Home is right offline. */
interface RecentWorkDays {
  memberId: string | null;
  days: WorkDayRecord[];
}

const initialState: RecentWorkDays = { memberId: null, days: [] };

export const recentWorkDaysSlice = createSlice({
  name: 'recentWorkDays',
  initialState,
  reducers: {
    recentWorkDaysReceived: (_state, { payload }: PayloadAction<RecentWorkDays>) => payload,
  },
  extraReducers: (builder) => builder.addCase(sessionEnded, () => initialState),
  selectors: {
    selectRecentWorkDays: (state, memberId: string) =>
      state.memberId === memberId ? state.days : undefined,
  },
});

export const { recentWorkDaysReceived } = recentWorkDaysSlice.actions;
export const { selectRecentWorkDays } = recentWorkDaysSlice.selectors;
