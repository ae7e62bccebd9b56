// In Chromium, NetInfo listens to `navigator.connection` only and misses `online` events.

export async function isOffline(): Promise<boolean> {
  return !navigator.onLine;
}

/** Returns a function that removes the listener. */
export function addNetworkListener(listener: (isOnline: boolean) => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', () => listener(true), { signal: controller.signal });
  window.addEventListener('offline', () => listener(false), { signal: controller.signal });
  return () => controller.abort();
}
