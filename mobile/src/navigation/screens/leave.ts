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
    getComponent: () => VacationBalanceScreen,
    path: 'vacation-balance',
    hue: 'requests',
    modules: ['requests'],
  },
  VacationSettings: {
    getComponent: () => VacationSettingsScreen,
    path: 'vacation-settings',
    hue: 'requests',
    role: 'admin',
    modules: ['requests'],
  },
  LeaveCalendar: {
    getComponent: () => LeaveCalendarScreen,
    path: 'leave-calendar',
    hue: 'requests',
    role: 'manager',
    modules: ['requests'],
  },
  Holidays: {
    getComponent: () => HolidaysScreen,
    path: 'holidays',
    hue: 'schedule',
    modules: ['schedule', 'requests'],
  },
};
