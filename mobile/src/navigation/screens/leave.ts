import { LeaveCalendarScreen } from '../../screens/leave/calendar/LeaveCalendarScreen';
import { HolidaysScreen } from '../../screens/leave/holidays/HolidaysScreen';
import { VacationBalanceScreen } from '../../screens/leave/vacation/VacationBalanceScreen';
import { VacationSettingsScreen } from '../../screens/leave/vacation/VacationSettingsScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type LeaveScreenParams = {
  VacationBalance: { memberId?: string; year?: string } | undefined;
  VacationSettings: undefined;
  LeaveCalendar: undefined;
  Holidays: undefined;
};

export const leaveScreens: ScreenDefinitions<LeaveScreenParams> = {
  VacationBalance: {
    component: VacationBalanceScreen,
    path: 'vacation-balance',
    hue: 'requests',
    modules: ['requests'],
  },
  VacationSettings: {
    component: VacationSettingsScreen,
    path: 'vacation-settings',
    hue: 'requests',
    role: 'admin',
    modules: ['requests'],
  },
  LeaveCalendar: {
    component: LeaveCalendarScreen,
    path: 'leave-calendar',
    hue: 'requests',
    role: 'manager',
    modules: ['requests'],
  },
  Holidays: {
    component: HolidaysScreen,
    path: 'holidays',
    hue: 'schedule',
    modules: ['schedule', 'requests'],
  },
};
