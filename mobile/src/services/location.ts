import { MINUTE_MS, SECOND_MS } from '@shiftlark/domain/time/units';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
} from 'expo-location';
import { AppState, Platform } from 'react-native';
import { i18n } from '../i18n/i18n';
import type { Failure } from './failure';

export const LOCATION_TIMEOUT_MS = 15 * SECOND_MS;
const MAX_POSITION_AGE_MS = MINUTE_MS;
/** Android's balanced mode avoids GPS, so a phone without a network would get no position. */
const ACCURACY = Platform.OS === 'android' ? Accuracy.High : Accuracy.Balanced;

export interface Position {
  lat: number;
  lng: number;
  accuracyM: number | null;
}

export type PositionResult =
  { position: Position; failure?: undefined } | { failure: Failure; position?: undefined };

function createFailedResult(code: 'location_denied' | 'location_unavailable'): PositionResult {
  return { failure: { code, message: i18n.t(`clocks.failures.${code}`) } };
}

// Both permission calls reject in a browser without the Permissions API.

export async function hasLocationPermission(): Promise<boolean> {
  const permission = await getForegroundPermissionsAsync().catch(() => undefined);
  return permission?.status === 'granted';
}

export async function requestLocationPermission(): Promise<boolean> {
  const permission = await requestForegroundPermissionsAsync().catch(() => undefined);
  return permission?.status === 'granted';
}

async function fetchLocation(canPrompt: boolean): Promise<LocationObject> {
  const options = {
    accuracy: ACCURACY,
    mayShowUserSettingsDialog: canPrompt,
    // Read in a browser only, where the default accepts a position of any age.
    maximumAge: 0,
  };
  const recentLocation = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  return recentLocation ?? getCurrentPositionAsync(options);
}

/** Resolves to undefined on an error or after `LOCATION_TIMEOUT_MS`. */
function waitForLocation(isRequired: boolean): Promise<LocationObject | undefined> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => finishWaiting(), LOCATION_TIMEOUT_MS);
    // No fix arrives in the background, and the clock should be posted before the app is suspended.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'background' && !isRequired) finishWaiting();
    });
    function finishWaiting(location?: LocationObject): void {
      clearTimeout(timer);
      subscription.remove();
      resolve(location);
    }
    fetchLocation(isRequired).then(finishWaiting, () => finishWaiting());
  });
}

/** Never rejects, and shows a system prompt only if the position `isRequired`. */
export async function readPosition({
  isRequired,
}: {
  isRequired: boolean;
}): Promise<PositionResult> {
  const startTime = Date.now();
  const isAllowed =
    (await hasLocationPermission()) || (isRequired && (await requestLocationPermission()));
  if (!isAllowed) return createFailedResult('location_denied');

  const location = await waitForLocation(isRequired);
  // After a long prompt or a suspension, the phone may no longer be where the clock was made.
  if (!location || Date.now() - startTime > MAX_POSITION_AGE_MS) {
    return createFailedResult('location_unavailable');
  }
  const { latitude, longitude, accuracy } = location.coords;
  // iOS reports an unknown accuracy as a negative number, which the server refuses.
  const accuracyM = accuracy !== null && accuracy >= 0 ? accuracy : null;
  return { position: { lat: latitude, lng: longitude, accuracyM } };
}
