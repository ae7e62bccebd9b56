import type { ClockType } from '@shiftlark/domain/enums';
import type { ScreenDefinitions } from '../screen-definition';

export type TeamScreenParams = {
  TeamDashboard: undefined;
  Inconsistencies: { memberId?: string } | undefined;
  InconsistencyDetail: { id: string };
  AddClock: { memberId?: string; date?: string; type?: ClockType } | undefined;
  NewCorrection: { clockId?: string; type?: ClockType; date?: string; at?: string } | undefined;
};

export const teamScreens: ScreenDefinitions<TeamScreenParams> = {};
