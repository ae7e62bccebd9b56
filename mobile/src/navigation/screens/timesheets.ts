import type { Module } from '@shiftlark/domain/enums';
import { MemberTimesheetScreen } from '../../screens/timesheets/MemberTimesheetScreen';
import { TimesheetsScreen } from '../../screens/timesheets/TimesheetsScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type TimesheetScreenParams = {
  Timesheets: { from?: string; to?: string } | undefined;
  MemberTimesheet: { memberId: string; from?: string; to?: string };
};

/** Payroll takes hours, leave and approved amounts. */
const PAYROLL_MODULES: Module[] = ['clock', 'requests', 'expenses'];

export const timesheetScreens: ScreenDefinitions<TimesheetScreenParams> = {
  Timesheets: {
    getComponent: () => TimesheetsScreen,
    path: 'timesheets',
    hue: 'reports',
    role: 'manager',
    modules: PAYROLL_MODULES,
  },
  MemberTimesheet: {
    getComponent: () => MemberTimesheetScreen,
    path: 'timesheets/:memberId',
    hue: 'reports',
    modules: PAYROLL_MODULES,
  },
};
