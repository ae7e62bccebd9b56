import type { NotificationChannel } from '@shiftlark/domain/alerts/preferences';
import type { AlertKind } from '@shiftlark/domain/enums';
import type { Alert, AlertQuery } from '@shiftlark/domain/schemas/alerts';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { NotificationPreferences } from '@shiftlark/domain/schemas/notification-preferences';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

interface PreferenceChange {
  kind: AlertKind;
  channel: NotificationChannel;
  isEnabled: boolean;
}

export const alertsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAlerts: build.infiniteQuery<Page<Alert>, Filter<AlertQuery> & { limit?: number }, Cursor>({
      ...definePagedQuery('/alerts'),
      // Reporting lines decide which alerts are still in scope.
      providesTags: ['alerts', 'members'],
    }),
    getNotificationPreferences: build.query<NotificationPreferences, void>({
      query: () => ({ path: '/me/notification-preferences' }),
      providesTags: ['notificationPreferences'],
    }),
  }),
});

export const { useListAlertsInfiniteQuery, useGetNotificationPreferencesQuery } = alertsApi;

export const {
  useMarkAlertsReadMutation,
  useChangeNotificationPreferenceMutation,
  useSetPushTokenMutation,
} = alertsApi.injectEndpoints({
  endpoints: (build) => ({
    /** Marks one alert as read or, without an id, all of them. */
    markAlertsRead: build.mutation<unknown, string | undefined>({
      query: (id) => ({ method: 'POST', path: id ? `/alerts/${id}/read` : '/alerts/read-all' }),
      invalidatesTags: ['alerts'],
      onQueryStarted(id, { dispatch, getState, queryFulfilled }) {
        for (const filter of alertsApi.util.selectCachedArgsForQuery(getState(), 'listAlerts')) {
          const patch = dispatch(
            alertsApi.util.updateQueryData('listAlerts', filter, ({ pages }) => {
              for (const alert of pages.flatMap((page) => page.items)) {
                if (!id || alert.id === id) alert.read = true;
              }
            }),
          );
          queryFulfilled.catch(patch.undo);
        }
      },
    }),
    changeNotificationPreference: build.mutation<NotificationPreferences, PreferenceChange>({
      query: ({ kind, channel, isEnabled }) => ({
        method: 'PATCH',
        path: '/me/notification-preferences',
        body: { [kind]: { [channel]: isEnabled } },
      }),
      invalidatesTags: ['notificationPreferences'],
      onQueryStarted({ kind, channel, isEnabled }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          alertsApi.util.updateQueryData('getNotificationPreferences', undefined, (preferences) => {
            preferences[kind][channel] = isEnabled;
          }),
        );
        queryFulfilled.catch(patch.undo);
      },
    }),
    setPushToken: build.mutation<null, string>({
      query: (token) => ({ method: 'PUT', path: '/me/push-token', body: { token } }),
    }),
  }),
});
