import { Platform } from 'react-native';

export const BASE_PATH = 'app';

/** Puts Home's address in the browser's address bar, which decides the next session's first screen. */
export function resetAddress(): void {
  if (Platform.OS === 'web') window.history.replaceState(null, '', `/${BASE_PATH}/`);
}
