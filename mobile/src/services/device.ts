import { openSettings } from 'expo-linking';
import { getCalendars, getLocales } from 'expo-localization';
import { Platform } from 'react-native';

/** Undefined in a browser, where a page cannot open the permission settings. */
export const openAppSettings = Platform.OS === 'web' ? undefined : openSettings;

export function getDeviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getDeviceCurrency(): string | undefined {
  return getLocales()[0].currencyCode ?? undefined;
}
