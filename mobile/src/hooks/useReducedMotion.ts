import { useSyncExternalStore } from 'react';
import { AccessibilityInfo } from 'react-native';

let isReducedMotionEnabled = false;
const listeners = new Set<() => void>();

function setReducedMotion(isEnabled: boolean): void {
  isReducedMotionEnabled = isEnabled;
  for (const listener of listeners) listener();
}

// Read at start, so that the value is known by the time the first overlay mounts.
void AccessibilityInfo.isReduceMotionEnabled().then(setReducedMotion);
AccessibilityInfo.addEventListener('reduceMotionChanged', setReducedMotion);

function addListener(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useReducedMotion(): boolean {
  return useSyncExternalStore(addListener, () => isReducedMotionEnabled);
}
