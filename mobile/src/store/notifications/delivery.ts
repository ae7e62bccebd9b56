import { isDeliveryEnabled } from '@shiftlark/domain/alerts/preferences';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { SECOND_MS, type EpochMs } from '@shiftlark/domain/time/units';
import { alertsApi } from '../../api/alerts';
import { claimAlerts } from '../../services/notifications/alert-ledger';
import { buildNotifications } from '../../services/notifications/notification';
import {
  cancelSystemNotifications,
  showSystemNotification,
} from '../../services/notifications/system';
import { selectMemberId } from '../session';
import type { AppThunk } from '../store';
import { bannerQueued, bannersDismissed } from './banners';

const GROUP_MERGE_WINDOW_MS = 5 * SECOND_MS;

let recentDeliveries: { alert: AlertRecord; time: EpochMs }[] = [];

/** A job commits in batches, so a later batch updates the notification of its group. */
function includeRecentGroupAlerts(alerts: AlertRecord[]): AlertRecord[] {
  const now = Date.now();
  const groupKeys = new Set(alerts.map(({ groupKey }) => groupKey).filter(Boolean));
  const deliveries = recentDeliveries.filter(({ time }) => now - time < GROUP_MERGE_WINDOW_MS);
  recentDeliveries = [...deliveries, ...alerts.map((alert) => ({ alert, time: now }))];
  const earlierAlerts = deliveries.map(({ alert }) => alert);
  return [...earlierAlerts.filter(({ groupKey }) => groupKeys.has(groupKey)), ...alerts];
}

/**
 * Shows those of `alerts` that the signed-in member wants and that this device has not shown yet.
 * The `system` surface falls back to a banner where the system shows no notification.
 */
export function deliverAlerts(alerts: AlertRecord[], surface: 'system' | 'banner'): AppThunk {
  return async (dispatch, getState) => {
    const memberId = selectMemberId(getState());
    const ownAlerts = alerts.filter((alert) => alert.memberId === memberId && !alert.read);
    const newAlerts = await claimAlerts('shownAlerts', ownAlerts);
    if (newAlerts.length === 0) return;

    const { data: preferences = {} } = await dispatch(
      alertsApi.endpoints.getNotificationPreferences.initiate(undefined, { subscribe: false }),
    );
    const enabledAlerts = newAlerts.filter(({ kind }) =>
      isDeliveryEnabled(preferences, kind, 'push'),
    );
    for (const notification of buildNotifications(includeRecentGroupAlerts(enabledAlerts))) {
      if (selectMemberId(getState()) !== memberId) return;
      const isShown =
        surface === 'system' && (await showSystemNotification(notification).catch(() => false));
      if (!isShown) dispatch(bannerQueued(notification));
    }
  };
}

/** Removes the banner and notification of one alert or, without `alertId`, all of them. */
export function dismissNotifications(alertId?: string): AppThunk {
  return async (dispatch) => {
    dispatch(bannersDismissed(alertId));
    await cancelSystemNotifications(alertId);
  };
}
