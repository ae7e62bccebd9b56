import { buildTimeline } from '@shiftlark/domain/attendance/timeline';
import { renderHook } from '@testing-library/react-native';
import { useHourStats } from '../src/hooks/useHourStats';
import { MembershipContext } from '../src/hooks/useMembership';
import '../src/i18n/i18n';
import { listClockWeeks } from '../src/screens/clocks/clock-days';

const TIMEZONE = 'Europe/Lisbon';
const NOW = Date.parse('2026-10-06T16:00:00+01:00');

/** A pair of 4 h, then an `in` that has been open for 2 h. */
const ATTENDANCE = {
  days: [],
  parkedClocks: [],
  timeline: buildTimeline(
    [
      { type: 'in', at: '2026-10-06T08:00:00.000Z', timezone: TIMEZONE },
      { type: 'out', at: '2026-10-06T12:00:00.000Z', timezone: TIMEZONE },
      { type: 'in', at: '2026-10-06T13:00:00.000Z', timezone: TIMEZONE },
    ],
    [],
  ),
};

function renderHourStats() {
  jest.useFakeTimers({ now: NOW });
  const { result } = renderHook(() => useHourStats(ATTENDANCE), {
    wrapper: ({ children }) => (
      <MembershipContext value={{ company: { timezone: TIMEZONE } }}>{children}</MembershipContext>
    ),
  });
  return result.current;
}

test("today's figure includes an open in, and says so", () => {
  expect(renderHourStats().day).toEqual({ label: 'Today so far', value: '6 h' });
});

test('the week and month figures count an open in as nothing', () => {
  expect(renderHourStats()).toMatchObject({ week: { value: '4 h' }, month: { value: '4 h' } });
});

test('the listed days and weeks count an open in as nothing', () => {
  const weeks = listClockWeeks(ATTENDANCE, { from: '2026-10-01', to: '2026-10-31' }, NOW);

  expect(weeks).toMatchObject([{ workedSeconds: 4 * 3600, days: [{ workedSeconds: 4 * 3600 }] }]);
});
