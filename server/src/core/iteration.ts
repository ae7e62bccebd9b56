import { setImmediate } from 'node:timers/promises';

const MAX_BLOCKING_MS = 2;

/** Visits `items` in order, and lets the event loop serve other requests every few milliseconds. */
export async function forEachWithYield<Item>(
  items: Iterable<Item>,
  visitItem: (item: Item) => void,
): Promise<void> {
  let sliceStartTime = performance.now();
  for (const item of items) {
    visitItem(item);
    if (performance.now() - sliceStartTime > MAX_BLOCKING_MS) {
      await setImmediate();
      sliceStartTime = performance.now();
    }
  }
}
