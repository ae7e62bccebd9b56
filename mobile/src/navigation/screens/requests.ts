import type { RequestType } from '@shiftlark/domain/enums';
import type { ScreenDefinitions } from '../screen-definition';

export type RequestScreenParams = {
  MyRequests: undefined;
  NewRequest: { type?: RequestType; date?: string; linkedRequestId?: string } | undefined;
  RequestDetail: { id: string };
  Approvals: undefined;
};

export const requestScreens: ScreenDefinitions<RequestScreenParams> = {};
