import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { getLocales } from 'expo-localization';
import { i18n, resolveLanguage, setCurrentLanguage } from '../../i18n/i18n';
import { getFailureMessage, isRetryable } from '../../services/failure';
import { showHapticToast } from '../../services/feedback';
import { sendRequest } from '../../services/http';
import type { AlertNotification, Decision } from '../../services/notifications/notification';
import {
  cancelSystemNotifications,
  showSystemNotification,
} from '../../services/notifications/system';
import { readStoredValue } from '../../services/storage';
import type { Preferences } from '../preferences';
import type { SessionState } from '../session';

async function applyStoredLanguage(): Promise<void> {
  const preferences = await readStoredValue<Preferences>('preferences');
  setCurrentLanguage(resolveLanguage(preferences?.language ?? 'system', getLocales()));
}

/** Reads the stored slices, because in the background there is neither a store nor React. */
export async function decideFromNotification(
  notification: AlertNotification,
  decision: Decision,
): Promise<void> {
  const { alert } = notification;
  const session = await readStoredValue<SessionState>('session');
  if (session?.profile?.member?.id !== alert.memberId) return cancelSystemNotifications(alert.id);
  await applyStoredLanguage();

  async function showError(errorMessage: string, canRetry: boolean): Promise<void> {
    await showSystemNotification({ ...notification, errorMessage, hasActions: canRetry });
  }

  if (decision.action === 'reject' && !decision.reason.trim()) {
    return showError(i18n.t('alerts.decision.reasonMissing'), true);
  }
  const { action } = decision;
  const body = action === 'reject' ? { reason: decision.reason } : undefined;
  const path = `/requests/${encodeURIComponent(alert.targetId)}/${action}`;
  const { data, error } = await sendRequest({ method: 'POST', path, body }, session.token);
  // Without an answer, the server may or may not have saved the decision.
  if (error && isRetryable(error)) return showError(i18n.t('alerts.decision.unconfirmed'), true);
  if (error) return showError(getFailureMessage(error), error.fields?.reason !== undefined);

  await cancelSystemNotifications(alert.id);
  const outcome = action === 'approve' ? 'approved' : 'rejected';
  showHapticToast(
    i18n.t(`requests.decision.${outcome}`, { name: (data as RequestRecord).memberName }),
  );
}
