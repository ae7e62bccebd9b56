import { randomUUID } from 'node:crypto';
import { io } from 'socket.io-client';
import { expect, onTestFinished } from 'vitest';
import { publishToMember } from '../../src/core/events';

const MARKER_EVENT = 'marker';

/** Connects as `member` until the test ends, and records the events that arrive. */
export async function connectSocket(server, member) {
  const socket = io(server.url, {
    auth: { token: member.token },
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
  });
  onTestFinished(() => socket.close());

  const events = [];
  socket.onAny((name, payloads = []) =>
    events.push(...payloads.map((payload) => ({ name, payload }))),
  );
  await new Promise((resolve, reject) =>
    socket.once('connect', resolve).once('connect_error', reject),
  );

  /** Events arrive in order, so once a marker arrives, everything published before it has. */
  async function listEvents() {
    const marker = randomUUID();
    await expect
      .poll(() => {
        publishToMember(server.context, member.id, MARKER_EVENT, marker);
        return events.some((event) => event.payload === marker);
      })
      .toBe(true);
    return events.filter((event) => event.name !== MARKER_EVENT);
  }

  async function listPayloads(eventName) {
    return (await listEvents())
      .filter(({ name }) => name === eventName)
      .map(({ payload }) => payload);
  }

  return { socket, listEvents, listPayloads };
}
