import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  MAX_NOTIFICATION_COUNT,
  type AlertNotification,
} from '../../services/notifications/notification';

const initialState: AlertNotification[] = [];

/** A queue, so that a new banner never replaces the one whose Approve is about to be tapped. */
export const bannersSlice = createSlice({
  name: 'banners',
  initialState,
  reducers: {
    bannerQueued(queue, { payload }: PayloadAction<AlertNotification>) {
      const index = queue.findIndex(({ alert }) => alert.id === payload.alert.id);
      if (index >= 0) queue[index] = payload;
      else queue.push(payload);
      // The oldest waiting banner is dropped. Its alert stays unread in the list.
      if (queue.length > MAX_NOTIFICATION_COUNT) queue.splice(1, 1);
    },
    /** Removes the banner of one alert id or, without one, all banners. */
    bannersDismissed: (queue, { payload }: PayloadAction<string | undefined>) =>
      payload ? queue.filter(({ alert }) => alert.id !== payload) : [],
  },
  selectors: { selectCurrentBanner: (queue) => queue[0] },
});

export const { bannerQueued, bannersDismissed } = bannersSlice.actions;
export const { selectCurrentBanner } = bannersSlice.selectors;
