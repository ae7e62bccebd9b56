import type { ScreenDefinitions } from '../screen-definition';

export type PrivacyScreenParams = {
  Privacy: undefined;
  AuditTrail: undefined;
};

export const privacyScreens: ScreenDefinitions<PrivacyScreenParams> = {};
