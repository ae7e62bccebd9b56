import type { ScreenDefinitions } from '../screen-definition';

export type AlertScreenParams = {
  Alerts: undefined;
  NotificationPreferences: undefined;
};

export const alertScreens: ScreenDefinitions<AlertScreenParams> = {};
