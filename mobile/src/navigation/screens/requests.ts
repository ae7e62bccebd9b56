import type { Module, RequestType } from '@shiftlark/domain/enums';
import { ApprovalsScreen } from '../../screens/requests/ApprovalsScreen';
import { MyRequestsScreen } from '../../screens/requests/MyRequestsScreen';
import { NewRequestScreen } from '../../screens/requests/NewRequestScreen';
import { RequestDetailScreen } from '../../screens/requests/RequestDetailScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type RequestScreenParams = {
  MyRequests: undefined;
  NewRequest:
    { type?: RequestType; date?: string; reason?: string; linkedRequestId?: string } | undefined;
  RequestDetail: { id: string; focus?: 'reply' };
  Approvals: undefined;
};

const SUBMISSION_MODULES: Module[] = ['requests', 'expenses'];
/** Clock corrections are requests too. */
const DECISION_MODULES: Module[] = [...SUBMISSION_MODULES, 'clock'];

export const requestScreens: ScreenDefinitions<RequestScreenParams> = {
  MyRequests: {
    getComponent: () => MyRequestsScreen,
    path: 'requests',
    hue: 'requests',
    modules: SUBMISSION_MODULES,
  },
  NewRequest: {
    getComponent: () => NewRequestScreen,
    path: 'requests/new',
    hue: 'requests',
    modules: SUBMISSION_MODULES,
  },
  RequestDetail: {
    getComponent: () => RequestDetailScreen,
    path: 'requests/:id',
    hue: 'requests',
    modules: DECISION_MODULES,
  },
  Approvals: {
    getComponent: () => ApprovalsScreen,
    path: 'approvals',
    hue: 'requests',
    role: 'manager',
    modules: DECISION_MODULES,
  },
};
