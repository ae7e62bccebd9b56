import { useIsFocused } from '@react-navigation/native';
import { act, render, screen } from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { Avatar } from '../src/components/Avatar';
import { MembershipContext } from '../src/hooks/useMembership';
import { TeamDashboardScreen } from '../src/screens/team/TeamDashboardScreen';
import { socket } from '../src/services/socket';
import { loadStore } from '../src/store/store';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useIsFocused: jest.fn(),
  useRoute: () => ({}),
  useNavigation: () => ({ getState: () => ({ type: 'tab' }) }),
}));
// Each row has one avatar, so its calls count the renders of rows.
jest.mock('../src/components/Avatar', () => ({ Avatar: jest.fn(() => null) }));

const TIMEZONE = 'Europe/Lisbon';
const SERVER_INSTANT = '2026-10-06T08:25:00.000Z';
const MEMBERSHIP = {
  member: { role: 'manager' },
  company: { timezone: TIMEZONE, modules: ['clock', 'schedule'] },
};

const getTeamStatusMock = jest.fn();

function buildItem(_value, index) {
  return {
    memberId: `member-${index}`,
    displayName: `Person ${index}`,
    hasJoined: true,
    lastClock: null,
    shifts: [{ date: '2026-10-06', start: '09:00', end: '18:00', timezone: TIMEZONE }],
    leave: [],
  };
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function publishClock(memberId) {
  const clock = { memberId, type: 'in', at: SERVER_INSTANT, timezone: TIMEZONE };
  await act(async () => socket.listeners('clocks').forEach((listener) => listener([clock])));
  await advanceTime(100);
}

async function renderDashboard({ memberCount = 3, isConnected = true, deviceSkewMs = 0 } = {}) {
  jest.useFakeTimers({ now: Date.parse(SERVER_INSTANT) + deviceSkewMs });
  socket.connected = isConnected;
  useIsFocused.mockReturnValue(true);
  getTeamStatusMock.mockImplementation(() => ({
    items: Array.from({ length: memberCount }, buildItem),
    asOf: new Date(Date.now() - deviceSkewMs),
  }));
  global.fetch = async (url) => {
    const body = url.endsWith('/team-status') ? getTeamStatusMock() : { items: [] };
    return { status: 200, text: async () => JSON.stringify(body) };
  };
  const store = await loadStore();
  render(<TeamDashboardScreen />, {
    wrapper: ({ children }) => (
      <Provider store={store}>
        <MembershipContext value={MEMBERSHIP}>{children}</MembershipContext>
      </Provider>
    ),
  });
  await advanceTime(2500);
  jest.clearAllMocks();
}

test("a clock renders only its member's row, without a refetch", async () => {
  await renderDashboard();

  await publishClock('member-1');

  expect(Avatar.mock.calls.map(([props]) => props)).toMatchObject([
    { name: 'Person 1', tone: 'success' },
  ]);
  expect(getTeamStatusMock).not.toHaveBeenCalled();
});

test.each([
  [true, 1],
  [false, 12],
])('with socket.connected %s, a minute causes %i fetches', async (isConnected, expectedCount) => {
  await renderDashboard({ isConnected });

  await advanceTime(61_000);

  expect(getTeamStatusMock).toHaveBeenCalledTimes(expectedCount);
});

test('an unfocused dashboard keeps its rows, and neither fetches nor renders', async () => {
  await renderDashboard({ isConnected: false });
  useIsFocused.mockReturnValue(false);
  screen.rerender(<TeamDashboardScreen />);

  await publishClock('member-1');
  await advanceTime(180_000);

  expect(screen.getAllByText(/^Person/)).toHaveLength(3);
  expect(getTeamStatusMock).not.toHaveBeenCalled();
  expect(Avatar).not.toHaveBeenCalled();
});

test("states follow the server's time when the device's is wrong", async () => {
  await renderDashboard({ memberCount: 1, deviceSkewMs: -3_600_000 });

  expect(screen.getByText('25 min overdue')).toBeOnTheScreen();
});

test('of 2,000 members, only the first rows are mounted', async () => {
  await renderDashboard({ memberCount: 2000 });

  expect(screen.getAllByText(/^Person/).length).toBeLessThan(100);
});
