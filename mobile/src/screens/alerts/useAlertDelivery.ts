import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { useEffect } from 'react';
import { useGetNotificationPreferencesQuery, useSetPushTokenMutation } from '../../api/alerts';
import { usePushGateway } from '../../hooks/usePushGateway';
import type { PushGateway } from '../../services/notifications/push-gateway';
import { requestNotificationPermission } from '../../services/notifications/system';
import { socket } from '../../services/socket';
import { useAppDispatch } from '../../store/hooks';
import { deliverAlerts, dismissNotifications } from '../../store/notifications/delivery';

/** How long a gateway has to deliver an alert before the socket's copy shows as a banner. */
const GATEWAY_TIMEOUT_MS = 2 * SECOND_MS;

function usePushRegistration(gateway: PushGateway | undefined): void {
  const [setPushToken] = useSetPushTokenMutation();

  useEffect(() => {
    if (!gateway) return;
    const registerDevice = (): void => {
      gateway
        .register()
        .then((token) => setPushToken(token).unwrap())
        .then(() => socket.off('connect', registerDevice))
        // The next connection retries, and banners work meanwhile.
        .catch(() => undefined);
    };
    void requestNotificationPermission();
    socket.on('connect', registerDevice);
    registerDevice();
    return () => void socket.off('connect', registerDevice);
  }, [gateway, setPushToken]);
}

/** Shows the member's new alerts, and removes what is shown when their membership or session ends. */
export function useAlertDelivery(): void {
  const dispatch = useAppDispatch();
  const gateway = usePushGateway();
  usePushRegistration(gateway);
  // Keeps the preferences cached and current for `deliverAlerts`.
  useGetNotificationPreferencesQuery();

  useEffect(() => {
    function handleSocketAlerts(alerts: AlertRecord[]): void {
      setTimeout(() => dispatch(deliverAlerts(alerts, 'banner')), gateway ? GATEWAY_TIMEOUT_MS : 0);
    }
    socket.on('alerts', handleSocketAlerts);
    const removeHandler = gateway?.onMessage(({ alerts }) =>
      dispatch(deliverAlerts(alerts, 'system')),
    );

    return () => {
      socket.off('alerts', handleSocketAlerts);
      removeHandler?.();
      void dispatch(dismissNotifications());
    };
  }, [dispatch, gateway]);
}
