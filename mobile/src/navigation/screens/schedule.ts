import type { ScreenDefinitions } from '../screen-definition';

export type ScheduleScreenParams = {
  Schedule: { memberId?: string; date?: string } | undefined;
  Roster: undefined;
};

export const scheduleScreens: ScreenDefinitions<ScheduleScreenParams> = {};
