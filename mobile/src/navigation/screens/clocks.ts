import { ClockDetailScreen } from '../../screens/clocks/ClockDetailScreen';
import { MemberClocksScreen, MyClocksScreen } from '../../screens/clocks/ClocksScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type ClockScreenParams = {
  MyClocks: undefined;
  MemberClocks: { memberId: string; date?: string };
  ClockDetail: { id: string };
};

export const clockScreens: ScreenDefinitions<ClockScreenParams> = {
  MyClocks: {
    getComponent: () => MyClocksScreen,
    path: 'clocks',
    hue: 'clocks',
    modules: ['clock'],
  },
  MemberClocks: {
    getComponent: () => MemberClocksScreen,
    path: 'members/:memberId/clocks',
    hue: 'clocks',
    modules: ['clock'],
  },
  ClockDetail: {
    getComponent: () => ClockDetailScreen,
    path: 'clocks/:id',
    hue: 'clocks',
    modules: ['clock'],
  },
};
