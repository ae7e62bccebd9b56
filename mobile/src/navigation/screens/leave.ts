import type { ScreenDefinitions } from '../screen-definition';

export type LeaveScreenParams = {
  VacationBalance: { memberId?: string } | undefined;
  VacationSettings: undefined;
  LeaveCalendar: undefined;
  Holidays: undefined;
};

export const leaveScreens: ScreenDefinitions<LeaveScreenParams> = {};
