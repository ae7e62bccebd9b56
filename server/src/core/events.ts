import { removeDuplicates } from '@shiftlark/domain/collections';
import type { RealtimeEventName, RealtimePayloads, Resource } from '@shiftlark/domain/realtime';
import type { Session } from '../db/queries/sessions';
import type { Subscription } from '../gateways/realtime-messages';
import type { Context } from './context';
import type { Subject } from './scope';

const getMemberRoom = (memberId: string): string => `member:${memberId}`;
const getAdminRoom = (companyId: string): string => `admins:${companyId}`;
const getCompanyRoom = (companyId: string): string => `company:${companyId}`;

export function getSubscription({ account, member }: Session): Subscription {
  if (!member) return { accountId: account.id, rooms: [] };
  const rooms = [getMemberRoom(member.id), getCompanyRoom(member.companyId)];
  if (member.role === 'admin') rooms.push(getAdminRoom(member.companyId));
  return { accountId: account.id, rooms };
}

/** The manager is addressed for each event, so a change of manager needs no resubscription. */
function getScopeRooms({ id, companyId, managerId }: Subject): string[] {
  const rooms = [getMemberRoom(id), getAdminRoom(companyId)];
  if (managerId) rooms.push(getMemberRoom(managerId));
  return rooms;
}

export function publishToMember<Event extends RealtimeEventName>(
  context: Context,
  memberId: string,
  event: Event,
  payload: RealtimePayloads[Event],
): void {
  context.publishMessage({ type: 'event', rooms: [getMemberRoom(memberId)], event, payload });
}

/** Sends an event to everyone who has one of `subjects` in scope. */
export function publishToScope<Event extends RealtimeEventName>(
  context: Context,
  subjects: readonly Subject[],
  event: Event,
  payload: RealtimePayloads[Event],
): void {
  const rooms = removeDuplicates(subjects.flatMap(getScopeRooms));
  context.publishMessage({ type: 'event', rooms, event, payload });
}

/** Makes the open apps that can see `subjects` refetch `resource`. */
export function publishChange(
  context: Context,
  subjects: readonly Subject[],
  resource: Resource,
): void {
  publishToScope(context, subjects, 'changed', resource);
}

/** Makes every open app of the company refetch `resource`. */
export function publishCompanyChange(
  context: Context,
  companyId: string,
  resource: Resource,
): void {
  context.publishMessage({
    type: 'event',
    rooms: [getCompanyRoom(companyId)],
    event: 'changed',
    payload: resource,
  });
}

/** Reauthenticates the account's sockets on every server. Call it when a session, role or membership changes. */
export function refreshSubscriptions(context: Context, accountId: string): void {
  context.publishMessage({ type: 'reauthenticate', accountId });
}
