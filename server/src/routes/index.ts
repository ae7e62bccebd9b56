import type { Route } from '../http/route';
import { accountRoutes } from './account';
import { alertRoutes } from './alerts';
import { allocationRoutes } from './allocations';
import { auditEntryRoutes } from './audit-entries';
import { authRoutes } from './auth';
import { clockEventRoutes } from './clock-events';
import { commentRoutes } from './comments';
import { companyRoutes } from './company';
import { documentRoutes } from './documents';
import { exportRoutes } from './exports';
import { fileRoutes } from './files';
import { holidayRoutes } from './holidays';
import { importRoutes } from './imports';
import { inconsistencyRoutes } from './inconsistencies';
import { inviteRoutes } from './invites';
import { leaveRoutes } from './leave';
import { memberRoutes } from './members';
import { policyRoutes } from './policies';
import { privacyRoutes } from './privacy';
import { requestRoutes } from './requests';
import { rosterRoutes } from './roster';
import { shiftRoutes } from './shifts';
import { systemRoutes } from './system';
import { teamStatusRoutes } from './team-status';
import { teamRoutes } from './teams';
import { timesheetRoutes } from './timesheets';
import { workDayRoutes } from './work-days';

export const ALL_ROUTES: Route[] = [
  ...accountRoutes,
  ...alertRoutes,
  ...allocationRoutes,
  ...auditEntryRoutes,
  ...authRoutes,
  ...clockEventRoutes,
  ...commentRoutes,
  ...companyRoutes,
  ...documentRoutes,
  ...exportRoutes,
  ...fileRoutes,
  ...holidayRoutes,
  ...importRoutes,
  ...inconsistencyRoutes,
  ...inviteRoutes,
  ...leaveRoutes,
  ...memberRoutes,
  ...policyRoutes,
  ...privacyRoutes,
  ...requestRoutes,
  ...rosterRoutes,
  ...shiftRoutes,
  ...systemRoutes,
  ...teamStatusRoutes,
  ...teamRoutes,
  ...timesheetRoutes,
  ...workDayRoutes,
];
