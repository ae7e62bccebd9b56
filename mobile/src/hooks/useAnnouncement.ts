import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads `message` aloud on a phone, where `role="alert"` alone announces nothing. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
