interface ThrottleOptions<Payload> {
  intervalMs: number;
  /** Payloads with different keys do not delay each other. By default all share one key. */
  getKey?: (payload: Payload) => string;
}

interface EventThrottle<Payload> {
  addPayloads: (payloads: Payload[]) => void;
  cancelTimer: () => void;
}

/**
 * Passes the first payloads to `listener` at once, and later ones together at the end of each interval.
 * At a change of shift, a manager's app can receive twenty socket events a second.
 */
export function createEventThrottle<Payload>(
  listener: (payloads: Payload[]) => void,
  { intervalMs, getKey = () => '' }: ThrottleOptions<Payload>,
): EventThrottle<Payload> {
  const recentKeys = new Set<string>();
  const deferredPayloads: Payload[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function addPayloads(payloads: Payload[]): void {
    const duePayloads: Payload[] = [];
    for (const payload of payloads) {
      if (recentKeys.has(getKey(payload))) deferredPayloads.push(payload);
      else duePayloads.push(payload);
    }
    if (duePayloads.length === 0) return;

    for (const payload of duePayloads) recentKeys.add(getKey(payload));
    timer ??= setTimeout(endInterval, intervalMs);
    listener(duePayloads);
  }

  function endInterval(): void {
    timer = undefined;
    recentKeys.clear();
    addPayloads(deferredPayloads.splice(0));
  }

  return { addPayloads, cancelTimer: () => clearTimeout(timer) };
}
