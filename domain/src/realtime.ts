import type { ImportStage } from './imports/fields';
import type { AlertRecord } from './schemas/alerts';
import type { LastClock } from './schemas/team-status';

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
  'notificationPreferences',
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
  /**
   * A new clock, which a dashboard merges into its row with `getLatestClock`. `changed` follows only
   * for what needs a refetch: a manual, voided, confirmed or late-synced clock.
   */
  clocks: LastClock & { id: string; memberId: string };
  alerts: AlertRecord;
  importStage: ImportStage;
}
export type RealtimeEventName = keyof RealtimePayloads;
