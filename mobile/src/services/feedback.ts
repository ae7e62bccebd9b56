import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getFailureMessage, toFailure } from './failure';

export type ToastType = 'success' | 'error' | 'info';

export function showToast(message: string, type: ToastType = 'success'): void {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getFailureMessage(toFailure(error)), 'error');
}

/** The tick that confirms a clock or a decision. */
export function playSuccessHaptic(): void {
  // A device without a vibrator rejects, and the toast confirms the action anyway.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
}
