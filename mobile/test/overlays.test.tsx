import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import { Modal } from 'react-native';
import { Provider } from 'react-redux';
import { AppModal } from '../src/components/overlays/AppModal';
import { ToastHost } from '../src/components/ToastHost';
import { MembershipContext } from '../src/hooks/useMembership';
import { HolidayDialog } from '../src/screens/leave/holidays/HolidayDialog';
import { showToast } from '../src/services/feedback';
import { loadStore } from '../src/store/store';

jest.useFakeTimers();

function Page({ hasModal }) {
  return (
    <>
      <ToastHost />
      {hasModal && <AppModal title="Dialog" onClose={jest.fn()} />}
    </>
  );
}

describe('a toast that is shown while a modal is open', () => {
  beforeEach(() => {
    render(<Page hasModal />);
    act(() => showToast('Saved'));
  });

  test('is drawn inside the modal', () => {
    expect(within(screen.UNSAFE_getByType(Modal)).getByText('Saved')).toBeOnTheScreen();
  });

  test('stays when the modal closes', () => {
    screen.rerender(<Page />);

    expect(screen.getByText('Saved')).toBeOnTheScreen();
  });

  test('does not return once it has timed out', () => {
    act(() => jest.advanceTimersByTime(5000));
    screen.rerender(<Page />);

    expect(screen.queryByText('Saved')).toBeNull();
  });
});

test('a dialog confirms a removal in its own modal, not in a nested one', async () => {
  render(
    <Provider store={await loadStore()}>
      <MembershipContext value={{ company: { timezone: 'Europe/Lisbon' } }}>
        <HolidayDialog holiday={{ id: 'holiday-1', name: 'Staff day', date: '2026-06-12' }} />
      </MembershipContext>
    </Provider>,
  );
  const modal = screen.UNSAFE_getByType(Modal).instance;
  fireEvent.press(screen.getByRole('button', { name: 'Remove' }));

  expect(screen.getByText('Remove this holiday?')).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(Modal).instance).toBe(modal);
});
