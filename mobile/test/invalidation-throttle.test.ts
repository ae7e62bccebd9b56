import { createInvalidationThrottle } from '../src/api/invalidation-throttle';

jest.useFakeTimers();

/** A throttle that has just passed on a change of `alerts`. */
function createActiveThrottle() {
  const onInvalidate = jest.fn();
  const throttle = createInvalidationThrottle(onInvalidate);
  throttle.invalidateResources(['alerts']);
  return { ...throttle, calls: onInvalidate.mock.calls };
}

test('the first change of each resource is passed on at once', () => {
  const { invalidateResources, calls } = createActiveThrottle();
  invalidateResources(['alerts', 'requests']);
  expect(calls).toEqual([[['alerts']], [['requests']]]);
});

test('a single change is not repeated', () => {
  const { calls } = createActiveThrottle();
  jest.runAllTimers();
  expect(calls).toHaveLength(1);
});

test('continuous changes are passed on every two seconds, and once after the last', () => {
  const { invalidateResources, calls } = createActiveThrottle();
  for (let elapsedMs = 0; elapsedMs < 5000; elapsedMs += 50) {
    invalidateResources(['alerts']);
    jest.advanceTimersByTime(50);
  }
  expect(calls).toHaveLength(3);

  jest.runAllTimers();
  expect(calls).toHaveLength(4);
});

test('cancelling drops the deferred changes', () => {
  const { invalidateResources, cancelTimer, calls } = createActiveThrottle();
  invalidateResources(['alerts']);
  cancelTimer();
  jest.runAllTimers();
  expect(calls).toHaveLength(1);
});
