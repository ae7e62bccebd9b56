import { hasRole } from '@shiftlark/domain/access';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../core/context';
import { ApiError } from '../core/errors';
import { assertModuleEnabled } from '../core/modules';
import { getActor, getSessionId, getValidSession, type Session } from '../core/sessions';
import type { Caller, Route } from './route';

export async function authenticateRequest(
  context: Context,
  request: FastifyRequest,
): Promise<Session> {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError(401, 'unauthenticated');
  return getValidSession(context, getSessionId(token));
}

/** Enforces the route's `access` and `module`. */
export async function authorizeRequest(
  context: Context,
  route: Route,
  request: FastifyRequest,
): Promise<Caller> {
  if (route.access === 'public') return {};
  const session = await authenticateRequest(context, request);
  if (route.access === 'account') return { session };

  const actor = getActor(session);
  if (!hasRole(actor.member, route.access)) throw new ApiError(403, 'forbidden');
  if (route.method !== 'GET' && route.module !== 'none' && route.module !== 'byRecord') {
    assertModuleEnabled(actor, route.module);
  }
  return { session, actor };
}
