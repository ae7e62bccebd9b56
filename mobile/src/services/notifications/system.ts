import notifee, {
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
  type AndroidAction,
  type Event,
  type IOSNotificationCategory,
  type Notification,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { i18n } from '../../i18n/i18n';
import type { AlertNotification, DecisionHandler } from './notification';

const CHANNEL_ID = 'alerts';
const DECISION_CATEGORY_ID = 'decision';

type PressListener = (notification: AlertNotification) => void;

let pressListener: PressListener | undefined;
/** A press that arrived before the screens were mounted. */
let pendingPress: AlertNotification | undefined;

function readPayload(notification: Notification | undefined): AlertNotification | undefined {
  const payload = notification?.data?.payload;
  return typeof payload === 'string' ? JSON.parse(payload) : undefined;
}

function reportPress(notification: AlertNotification | undefined): void {
  if (!notification) return;
  pendingPress = pressListener ? undefined : notification;
  pressListener?.(notification);
}

/** Call it once, at module scope. */
export function registerNotificationHandlers(handleDecision: DecisionHandler): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    const notification = readPayload(detail.notification);
    if (type === EventType.PRESS) reportPress(notification);
    if (type !== EventType.ACTION_PRESS || !notification) return;

    const action = detail.pressAction?.id;
    if (action === 'approve') await handleDecision(notification, { action });
    if (action === 'reject')
      await handleDecision(notification, { action, reason: detail.input ?? '' });
  }
  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
}

/** Also reports the press that started the app. Returns a function that removes the listener. */
export function setNotificationPressListener(listener: PressListener): () => void {
  pressListener = listener;
  reportPress(pendingPress);
  // iOS reports a cold start's press as an event.
  if (Platform.OS === 'android') {
    void notifee
      .getInitialNotification()
      .then((initial) => reportPress(readPayload(initial?.notification)));
  }
  return () => {
    pressListener = undefined;
  };
}

export async function requestNotificationPermission(): Promise<void> {
  await notifee.requestPermission();
}

export async function isNotificationPermissionMissing(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  return authorizationStatus < AuthorizationStatus.AUTHORIZED;
}

function buildIosCategory(): IOSNotificationCategory {
  const rejectTitle = i18n.t('requests.decision.reject');
  return {
    id: DECISION_CATEGORY_ID,
    actions: [
      { id: 'approve', title: i18n.t('requests.decision.approve'), authenticationRequired: true },
      {
        id: 'reject',
        title: rejectTitle,
        authenticationRequired: true,
        destructive: true,
        input: { buttonText: rejectTitle, placeholderText: i18n.t('common.reason') },
      },
    ],
  };
}

function buildAndroidActions(): AndroidAction[] {
  return [
    { title: i18n.t('requests.decision.approve'), pressAction: { id: 'approve' } },
    {
      title: i18n.t('requests.decision.reject'),
      pressAction: { id: 'reject' },
      input: {
        allowFreeFormInput: true,
        allowGeneratedReplies: false,
        placeholder: i18n.t('common.reason'),
      },
    },
  ];
}

/** Android renders a notification's text as HTML, and that text includes names and titles. */
function formatBody({ text, errorMessage }: AlertNotification): string {
  const body = errorMessage ? `${errorMessage}\n${text}` : text;
  if (Platform.OS !== 'android') return body;
  return body.replaceAll('&', '&amp;').replaceAll('<', '&lt;').replaceAll('\n', '<br>');
}

/** Replaces an earlier notification of the same alert. Resolves to whether it was shown. */
export async function showSystemNotification(notification: AlertNotification): Promise<boolean> {
  if (await isNotificationPermissionMissing()) return false;
  const { alert, isGroup, hasActions, errorMessage } = notification;
  const title = i18n.t(isGroup ? 'navigation.destinations.Alerts' : `alerts.kinds.${alert.kind}`);
  const body = formatBody(notification);

  // Both are set each time, so that their texts follow the app's language.
  await notifee.setNotificationCategories([buildIosCategory()]);
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: i18n.t('navigation.destinations.Alerts'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id: alert.id,
    title: errorMessage ? i18n.t('alerts.decision.failedTitle') : title,
    body,
    data: { payload: JSON.stringify(notification) },
    ios: { sound: 'default', ...(hasActions && { categoryId: DECISION_CATEGORY_ID }) },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'notification_icon',
      pressAction: { id: 'default' },
      style: { type: AndroidStyle.BIGTEXT, text: body },
      onlyAlertOnce: !errorMessage,
      showTimestamp: true,
      // Android runs an action without unlocking, so these stay off the lock screen.
      ...(hasActions && { actions: buildAndroidActions(), visibility: AndroidVisibility.SECRET }),
    },
  });
  return true;
}

/** Cancels the notification of one alert or, without `alertId`, all of them. */
export async function cancelSystemNotifications(alertId?: string): Promise<void> {
  await (alertId ? notifee.cancelNotification(alertId) : notifee.cancelAllNotifications());
}
