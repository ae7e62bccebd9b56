import type { RealtimeEventName, RealtimePayloads } from '@shiftlark/domain/realtime';
import { io, type Socket } from 'socket.io-client';
import { API_URL } from './api-url';

type ServerEvents = {
  [Name in RealtimeEventName]: (payloads: RealtimePayloads[Name][]) => void;
} & {
  /** The socket's subscriptions changed, and it may have missed events. */
  resync: () => void;
};

/** The app's one socket. Listeners stay attached across sessions. */
export const socket: Socket<ServerEvents> = io(API_URL, {
  autoConnect: false,
  transports: ['websocket'],
});
