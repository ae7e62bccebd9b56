import { teamStatusSchema } from '@shiftlark/domain/schemas/team-status';
import { defineRoute, type Route } from '../http/route';
import { getTeamStatus } from '../services/attendance/team-status';

export const teamStatusRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/team-status',
    summary: 'Get the current state of every active member in scope',
    access: 'manager',
    module: 'clock',
    response: teamStatusSchema,
    handler: ({ context, actor }) => getTeamStatus(context, actor),
  }),
];
