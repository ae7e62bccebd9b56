import { isAlertModuleEnabled } from '@shiftlark/domain/alerts/availability';
import type { AlertTargetType } from '@shiftlark/domain/enums';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useMarkAlertsReadMutation } from '../../api/alerts';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import type { ScreenName } from '../../navigation/screens';
import { showErrorToast, showToast } from '../../services/feedback';
import { useAppDispatch } from '../../store/hooks';
import { dismissNotifications } from '../../store/notifications/delivery';

const SCREEN_BY_TARGET_TYPE = {
  request: 'RequestDetail',
  inconsistency: 'InconsistencyDetail',
  document: 'DocumentDetail',
  policy: 'PolicyDetail',
} as const satisfies Record<AlertTargetType, ScreenName>;

export interface AlertActions {
  /** Marks one alert as read or, without `alertId`, all of them. */
  markRead: (alertId?: string) => void;
  /** Marks the alert as read and opens its item. */
  openAlert: (alert: AlertRecord) => void;
}

export function useAlertActions(): AlertActions {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { company } = useMembership();
  const [markAlertsRead] = useMarkAlertsReadMutation();

  return useMemo(
    () => ({
      markRead(alertId) {
        void dispatch(dismissNotifications(alertId));
        markAlertsRead(alertId).unwrap().catch(showErrorToast);
      },
      openAlert(alert) {
        void dispatch(dismissNotifications(alert.id));
        // On a failure the alert stays unread, and the opened screen shows its own error.
        if (!alert.read) void markAlertsRead(alert.id);
        if (isAlertModuleEnabled(company, alert)) {
          openScreen(SCREEN_BY_TARGET_TYPE[alert.targetType], { id: alert.targetId });
        } else {
          showToast(t('errors.module_disabled'), 'info');
        }
      },
    }),
    [company, dispatch, markAlertsRead, t],
  );
}
