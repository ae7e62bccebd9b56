import type { ScreenDefinitions } from '../screen-definition';

export type TimesheetScreenParams = {
  Timesheets: undefined;
  MemberTimesheet: { memberId: string; from?: string; to?: string };
};

export const timesheetScreens: ScreenDefinitions<TimesheetScreenParams> = {};
