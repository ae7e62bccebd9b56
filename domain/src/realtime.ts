import type { AlertRecord } from './schemas/alerts';

/** The kinds of server data that the app caches. A `changed` event names the stale one. */
export const RESOURCES = [
  'company',
  'members',
  'teams',
  'invites',
  'clocks',
  'shifts',
  'inconsistencies',
  'requests',
  'comments',
  'alerts',
  'documents',
  'policies',
  'allocations',
  'holidays',
  'vacationBalances',
] as const;
export type Resource = (typeof RESOURCES)[number];

/** The payload type of each socket event. Events are batched, so listeners receive an array. */
export interface RealtimePayloads {
  changed: Resource;
  alerts: AlertRecord;
}
export type RealtimeEventName = keyof RealtimePayloads;
