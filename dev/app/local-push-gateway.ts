import { MAX_PAGE_SIZE } from '@shiftlark/domain/limits';
import type { AlertRecord } from '@shiftlark/domain/schemas/alerts';
import type { Page } from '@shiftlark/domain/schemas/common';
import { sendRequest } from '@shiftlark/mobile/src/services/http';
import { runExclusively } from '@shiftlark/mobile/src/services/lock';
import { claimAlerts } from '@shiftlark/mobile/src/services/notifications/alert-ledger';
import type {
  PushGateway,
  PushHandler,
} from '@shiftlark/mobile/src/services/notifications/push-gateway';
import { socket } from '@shiftlark/mobile/src/services/socket';
import { readStoredValue, writeStoredValue } from '@shiftlark/mobile/src/services/storage';
import type { SessionState } from '@shiftlark/mobile/src/store/session';
import { AppState } from 'react-native';

const LEDGER_NAME = 'localPush/deliveredAlerts';
/** After each of these, the socket may have missed alerts. */
const REFRESH_EVENTS = ['connect', 'connect_error', 'resync'] as const;

/** Oldest first. */
async function fetchUnreadAlerts(): Promise<AlertRecord[]> {
  const session = await readStoredValue<SessionState>('session');
  const request = { path: '/alerts', query: { unread: true, limit: MAX_PAGE_SIZE } };
  const { data, error } = await sendRequest(request, session?.token ?? null);
  if (error) throw new Error(`GET /alerts failed with code ${error.code}`);
  return (data as Page<AlertRecord>).items.reverse();
}

/** As with a push service, alerts from before a member's first registration are not delivered. */
async function registerMember(): Promise<string> {
  const session = await readStoredValue<SessionState>('session');
  const memberId = session?.profile?.member?.id;
  if (!memberId) throw new Error('The stored session has no member');
  const storageName = `localPush/tokens/${memberId}`;

  return runExclusively(storageName, async () => {
    const storedToken = await readStoredValue<string>(storageName);
    if (storedToken) return storedToken;
    await claimAlerts(LEDGER_NAME, await fetchUnreadAlerts());
    const token = `local-${memberId}-${Date.now()}`;
    await writeStoredValue(storageName, token);
    return token;
  });
}

function addMessageHandler(handler: PushHandler): () => void {
  async function emitAlerts(seenAlerts: AlertRecord[]): Promise<void> {
    const alerts = await claimAlerts(LEDGER_NAME, seenAlerts);
    if (alerts.length > 0) handler({ alerts });
  }
  function refreshAlerts(): void {
    // The next refresh delivers what a failed one missed.
    registerMember()
      .then(fetchUnreadAlerts)
      .then(emitAlerts, () => undefined);
  }

  socket.on('alerts', emitAlerts);
  for (const eventName of REFRESH_EVENTS) socket.on(eventName, refreshAlerts);
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') refreshAlerts();
  });
  refreshAlerts();

  return () => {
    socket.off('alerts', emitAlerts);
    for (const eventName of REFRESH_EVENTS) socket.off(eventName, refreshAlerts);
    appStateSubscription.remove();
  };
}

/** Raises each Alert record once, from the socket or from a refresh, while the app is running. */
export const localPushGateway: PushGateway = {
  register: registerMember,
  onMessage: addMessageHandler,
  // The app shows all of this gateway's messages, so it receives their taps directly.
  onOpen: () => () => undefined,
};
