import { RosterClearScreen } from '../../screens/schedule/bulk/RosterClearScreen';
import { RosterCopyScreen } from '../../screens/schedule/bulk/RosterCopyScreen';
import { RosterPatternScreen } from '../../screens/schedule/bulk/RosterPatternScreen';
import { RosterScreen } from '../../screens/schedule/roster/RosterScreen';
import { ScheduleScreen } from '../../screens/schedule/ScheduleScreen';
import type { ScreenDefinition, ScreenDefinitions } from '../screen-definition';

/** `date` is any date of the week to open on. */
type WeekParams = { date?: string } | undefined;

export type ScheduleScreenParams = {
  Schedule: { memberId?: string; date?: string } | undefined;
  Roster: WeekParams;
  RosterPattern: WeekParams;
  RosterCopy: WeekParams;
  RosterClear: WeekParams;
};

const ROSTER_OPTIONS: Pick<ScreenDefinition, 'hue' | 'role' | 'modules'> = {
  hue: 'schedule',
  role: 'manager',
  modules: ['schedule'],
};

export const scheduleScreens: ScreenDefinitions<ScheduleScreenParams> = {
  Schedule: {
    getComponent: () => ScheduleScreen,
    path: 'schedule',
    hue: 'schedule',
    modules: ['schedule'],
  },
  Roster: { getComponent: () => RosterScreen, path: 'roster', ...ROSTER_OPTIONS },
  RosterPattern: {
    getComponent: () => RosterPatternScreen,
    path: 'roster/pattern',
    ...ROSTER_OPTIONS,
  },
  RosterCopy: { getComponent: () => RosterCopyScreen, path: 'roster/copy', ...ROSTER_OPTIONS },
  RosterClear: { getComponent: () => RosterClearScreen, path: 'roster/clear', ...ROSTER_OPTIONS },
};
