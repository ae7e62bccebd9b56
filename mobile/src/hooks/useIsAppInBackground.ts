import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function addListener(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

export function useIsAppInBackground(): boolean {
  return useSyncExternalStore(addListener, () => AppState.currentState === 'background');
}
