import { createEventThrottle } from '../src/api/event-throttle';

jest.useFakeTimers();

/** A throttle that has just passed on the payload `alerts`. */
function createActiveThrottle(options) {
  const batches = [];
  const throttle = createEventThrottle((payloads) => batches.push(payloads), {
    intervalMs: 2000,
    ...options,
  });
  throttle.addPayloads(['alerts']);
  return { ...throttle, batches };
}

test('a single event is passed on once', () => {
  const { batches } = createActiveThrottle();
  jest.runAllTimers();
  expect(batches).toEqual([['alerts']]);
});

test('later payloads are passed on together, in order', () => {
  const { addPayloads, batches } = createActiveThrottle();
  addPayloads(['requests']);
  addPayloads(['clocks']);
  jest.advanceTimersByTime(2000);
  expect(batches).toEqual([['alerts'], ['requests', 'clocks']]);
});

test('the first payload of each key is passed on at once', () => {
  const { addPayloads, batches } = createActiveThrottle({ getKey: (payload) => payload });
  addPayloads(['alerts', 'requests']);
  expect(batches).toEqual([['alerts'], ['requests']]);
});

test('continuous events are passed on once in each interval', () => {
  const { addPayloads, batches } = createActiveThrottle();
  for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += 50) {
    addPayloads(['alerts']);
    jest.advanceTimersByTime(50);
  }
  expect(batches).toHaveLength(3);
});

test('cancelling drops the deferred payloads', () => {
  const { addPayloads, cancelTimer, batches } = createActiveThrottle();
  addPayloads(['alerts']);
  cancelTimer();
  jest.runAllTimers();
  expect(batches).toHaveLength(1);
});
