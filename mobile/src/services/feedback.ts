import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast, { type ToastShowParams } from 'react-native-toast-message';
import { getFailureMessage, toFailure } from './failure';

export type ToastType = 'success' | 'error' | 'info';

let visibleToast: ToastShowParams | undefined;

export function showToast(message: string, type: ToastType = 'success'): void {
  const toast: ToastShowParams = {
    type,
    text1: message,
    onHide() {
      if (visibleToast === toast) visibleToast = undefined;
    },
  };
  visibleToast = toast;
  Toast.show(toast);
  AccessibilityInfo.announceForAccessibility(message);
}

/** Moves the visible toast, if any, to the topmost `ToastHost` that is still mounted. */
export function restoreToast(): void {
  if (visibleToast) Toast.show(visibleToast);
}

export function showErrorToast(error: unknown): void {
  showToast(getFailureMessage(toFailure(error)), 'error');
}

/** Confirms a clock or a decision with a toast and a haptic tick. */
export function showHapticToast(message: string): void {
  showToast(message);
  // A device without a vibrator rejects, and the toast confirms the action anyway.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
