import type { RealtimeEventName } from '@shiftlark/domain/realtime';

export interface EventMessage {
  type: 'event';
  /** A socket in several of these rooms receives the event once. */
  rooms: string[];
  event: RealtimeEventName;
  payload: unknown;
}

/** What servers send to each other, and to themselves, about their sockets. */
export type RealtimeMessage = EventMessage | { type: 'reauthenticate'; accountId: string };

export interface Subscription {
  accountId: string;
  rooms: string[];
}

/** Resolves to undefined if `token` has no valid session. */
export type SubscriptionFinder = (token: string) => Promise<Subscription | undefined>;
