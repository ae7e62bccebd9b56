import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { usePushGateway } from '../../hooks/usePushGateway';
import { openScreen } from '../../navigation/navigate';
import type { AlertNotification } from '../../services/notifications/notification';
import { setNotificationPressListener } from '../../services/notifications/system';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bannersDismissed, selectCurrentBanner } from '../../store/notifications/banners';
import { NotificationBanner } from './NotificationBanner';
import { useAlertActions } from './useAlertActions';
import { useAlertDelivery } from './useAlertDelivery';

/** Mounted above a member's screens: receives alerts, shows banners and opens tapped notifications. */
export function NotificationHost(): ReactNode {
  const dispatch = useAppDispatch();
  const gateway = usePushGateway();
  const { member } = useMembership();
  const { openAlert } = useAlertActions();
  const banner = useAppSelector(selectCurrentBanner);
  useAlertDelivery();

  function openNotification({
    alert,
    isGroup,
  }: Pick<AlertNotification, 'alert' | 'isGroup'>): void {
    if (alert.memberId !== member.id) return;
    if (!isGroup) return openAlert(alert);
    dispatch(bannersDismissed(alert.id));
    openScreen('Alerts');
  }

  const handlePress = useEffectEvent(openNotification);
  useEffect(() => setNotificationPressListener((notification) => handlePress(notification)), []);
  useEffect(
    () =>
      gateway?.onOpen(({ alerts: [alert, ...otherAlerts] }) => {
        if (alert) handlePress({ alert, isGroup: otherAlerts.length > 0 });
      }),
    [gateway],
  );

  if (!banner) return null;
  return (
    <NotificationBanner
      key={banner.alert.id}
      notification={banner}
      onOpen={() => openNotification(banner)}
      onDismiss={() => dispatch(bannersDismissed(banner.alert.id))}
    />
  );
}
