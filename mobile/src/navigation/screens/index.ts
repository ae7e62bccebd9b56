import type { ScreenDefinitions } from '../screen-definition';
import { accountScreens, type AccountScreenParams } from './account';
import { alertScreens, type AlertScreenParams } from './alerts';
import { clockScreens, type ClockScreenParams } from './clocks';
import { companyScreens, type CompanyScreenParams } from './company';
import { importScreens, type ImportScreenParams } from './imports';
import { leaveScreens, type LeaveScreenParams } from './leave';
import { privacyScreens, type PrivacyScreenParams } from './privacy';
import { recordScreens, type RecordScreenParams } from './records';
import { requestScreens, type RequestScreenParams } from './requests';
import { scheduleScreens, type ScheduleScreenParams } from './schedule';
import { teamScreens, type TeamScreenParams } from './team';
import { timesheetScreens, type TimesheetScreenParams } from './timesheets';

/** The params that a caller can pass. A screen's own filters are further params: see `useParam`. */
export type ScreenParams = AccountScreenParams &
  AlertScreenParams &
  ClockScreenParams &
  CompanyScreenParams &
  ImportScreenParams &
  LeaveScreenParams &
  PrivacyScreenParams &
  RecordScreenParams &
  RequestScreenParams &
  ScheduleScreenParams &
  TeamScreenParams &
  TimesheetScreenParams;
export type ScreenName = keyof ScreenParams;

export const SCREENS: ScreenDefinitions<ScreenParams> = {
  ...accountScreens,
  ...alertScreens,
  ...clockScreens,
  ...companyScreens,
  ...importScreens,
  ...leaveScreens,
  ...privacyScreens,
  ...recordScreens,
  ...requestScreens,
  ...scheduleScreens,
  ...teamScreens,
  ...timesheetScreens,
};
