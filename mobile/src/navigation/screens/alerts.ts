import { AlertsScreen } from '../../screens/alerts/AlertsScreen';
import { NotificationPreferencesScreen } from '../../screens/alerts/NotificationPreferencesScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type AlertScreenParams = {
  Alerts: undefined;
  NotificationPreferences: undefined;
};

export const alertScreens: ScreenDefinitions<AlertScreenParams> = {
  Alerts: { getComponent: () => AlertsScreen, path: 'alerts', hue: 'alerts' },
  NotificationPreferences: {
    getComponent: () => NotificationPreferencesScreen,
    path: 'profile/notifications',
    hue: 'profile',
  },
};
