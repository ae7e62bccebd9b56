import {
  removalSummarySchema,
  rosterPatternSchema,
  rosterRangeSchema,
  rosterSummarySchema,
  weekCopySchema,
} from '@shiftlark/domain/schemas/roster';
import {
  memberWeekQuerySchema,
  memberWeekSchema,
  teamWeekQuerySchema,
  teamWeekSchema,
} from '@shiftlark/domain/schemas/roster-week';
import type { z } from 'zod';
import type { Actor, Context } from '../core/context';
import { defineRoute, type Route } from '../http/route';
import {
  applyPattern,
  clearRange,
  copyWeek,
  type RosterOptions,
} from '../services/roster/rostering';
import { getMemberWeek, getTeamWeek } from '../services/roster/weeks';

/** Defines the route of a bulk write and, under `/preview`, one that saves nothing. */
function defineWriteWithPreview<Body extends z.ZodType, Result>(
  route: { url: string; summary: string; body: Body; response: z.ZodType<Result> },
  runWrite: (
    context: Context,
    actor: Actor,
    body: z.output<Body>,
    options: RosterOptions,
  ) => Promise<Result>,
): Route[] {
  return [false, true].map((isPreview) =>
    defineRoute({
      ...route,
      ...(isPreview && { url: `${route.url}/preview`, summary: `${route.summary} (preview)` }),
      method: 'POST',
      access: 'manager',
      module: 'schedule',
      handler: ({ context, actor, body, language }) =>
        runWrite(context, actor, body, { isPreview, language }),
    }),
  );
}

export const rosterRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/roster/week',
    summary: "Get a member's week of shifts, approved leave and holidays",
    access: 'employee',
    module: 'schedule',
    query: memberWeekQuerySchema,
    response: memberWeekSchema,
    handler: ({ context, actor, query }) => getMemberWeek(context, actor, query),
  }),
  defineRoute({
    method: 'GET',
    url: '/roster/team-week',
    summary: 'List the week of each member in scope, by name',
    access: 'manager',
    module: 'schedule',
    query: teamWeekQuerySchema,
    response: teamWeekSchema,
    handler: ({ context, actor, query }) => getTeamWeek(context, actor, query),
  }),
  ...defineWriteWithPreview(
    {
      url: '/roster/pattern',
      summary: 'Apply a weekly pattern or a rotation',
      body: rosterPatternSchema,
      response: rosterSummarySchema,
    },
    applyPattern,
  ),
  ...defineWriteWithPreview(
    {
      url: '/roster/copy',
      summary: 'Copy a week of shifts to other weeks',
      body: weekCopySchema,
      response: rosterSummarySchema,
    },
    copyWeek,
  ),
  ...defineWriteWithPreview(
    {
      url: '/roster/clear',
      summary: 'Remove the shifts in a date range',
      body: rosterRangeSchema,
      response: removalSummarySchema,
    },
    clearRange,
  ),
];
