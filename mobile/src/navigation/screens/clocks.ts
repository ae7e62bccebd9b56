import type { ScreenDefinitions } from '../screen-definition';

export type ClockScreenParams = {
  MyClocks: undefined;
  MemberClocks: { memberId: string; date?: string };
  ClockDetail: { id: string };
};

export const clockScreens: ScreenDefinitions<ClockScreenParams> = {};
