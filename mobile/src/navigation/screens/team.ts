import type { ClockType } from '@shiftlark/domain/enums';
import { NewCorrectionScreen } from '../../screens/corrections/NewCorrectionScreen';
import { InconsistenciesScreen } from '../../screens/inconsistencies/InconsistenciesScreen';
import { InconsistencyDetailScreen } from '../../screens/inconsistencies/InconsistencyDetailScreen';
import { AddClockScreen } from '../../screens/team/AddClockScreen';
import { TeamDashboardScreen } from '../../screens/team/TeamDashboardScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type TeamScreenParams = {
  TeamDashboard: undefined;
  Inconsistencies: { memberId?: string } | undefined;
  InconsistencyDetail: { id: string };
  AddClock: { memberId?: string; date?: string; type?: ClockType } | undefined;
  NewCorrection: { clockId?: string; type?: ClockType; date?: string; at?: string } | undefined;
};

export const teamScreens: ScreenDefinitions<TeamScreenParams> = {
  TeamDashboard: {
    getComponent: () => TeamDashboardScreen,
    path: 'team',
    hue: 'team',
    role: 'manager',
    modules: ['clock'],
  },
  AddClock: {
    getComponent: () => AddClockScreen,
    path: 'add-clock',
    hue: 'team',
    role: 'manager',
    modules: ['clock'],
  },
  Inconsistencies: {
    getComponent: () => InconsistenciesScreen,
    path: 'inconsistencies',
    hue: 'inconsistencies',
    role: 'manager',
    modules: ['clock'],
  },
  InconsistencyDetail: {
    getComponent: () => InconsistencyDetailScreen,
    path: 'inconsistencies/:id',
    hue: 'inconsistencies',
    modules: ['clock'],
  },
  NewCorrection: {
    getComponent: () => NewCorrectionScreen,
    path: 'new-correction',
    hue: 'clocks',
    modules: ['clock'],
  },
};
