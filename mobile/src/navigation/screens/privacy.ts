import { AuditTrailScreen } from '../../screens/audit/AuditTrailScreen';
import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type PrivacyScreenParams = {
  Privacy: undefined;
  AuditTrail: undefined;
};

export const privacyScreens: ScreenDefinitions<PrivacyScreenParams> = {
  Privacy: { getComponent: () => PrivacyScreen, path: 'profile/privacy', hue: 'profile' },
  AuditTrail: {
    getComponent: () => AuditTrailScreen,
    path: 'audit-trail',
    hue: 'brand',
    role: 'admin',
  },
};
