import type { Resource } from '@shiftlark/domain/realtime';
import { SECOND_MS } from '@shiftlark/domain/time/units';

const THROTTLE_INTERVAL_MS = 2 * SECOND_MS;

interface InvalidationThrottle {
  invalidateResources: (resources: Resource[]) => void;
  cancelTimer: () => void;
}

/**
 * Passes a resource's first change to `onInvalidate` at once, and its further changes once at the end
 * of each interval. At a change of shift, a manager's app can receive twenty changes a second.
 */
export function createInvalidationThrottle(
  onInvalidate: (resources: Resource[]) => void,
): InvalidationThrottle {
  const recentResources = new Set<Resource>();
  const deferredResources = new Set<Resource>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function invalidateResources(resources: Resource[]): void {
    const dueResources: Resource[] = [];
    for (const resource of new Set(resources)) {
      if (recentResources.has(resource)) deferredResources.add(resource);
      else dueResources.push(resource);
      recentResources.add(resource);
    }
    timer ??= setTimeout(endInterval, THROTTLE_INTERVAL_MS);
    if (dueResources.length > 0) onInvalidate(dueResources);
  }

  function endInterval(): void {
    const resources = [...deferredResources];
    timer = undefined;
    recentResources.clear();
    deferredResources.clear();
    if (resources.length > 0) invalidateResources(resources);
  }

  return { invalidateResources, cancelTimer: () => clearTimeout(timer) };
}
