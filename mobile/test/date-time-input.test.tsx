import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '../src/components/forms/DateTimeInput';
import { MembershipContext } from '../src/hooks/useMembership';

/** Lisbon skips from 01:00 to 02:00 on this date. */
const NOW = Date.parse('2026-03-29T14:00:00Z');
const IS_ANDROID = Platform.OS === 'android';
const onChange = jest.fn();

/** Returns the props of the system's picker. */
function openPicker(inputProps, timezone = 'Europe/Lisbon') {
  render(
    <MembershipContext value={{ company: { timezone } }}>
      <DateTimeInput label="When" onChange={onChange} {...inputProps} />
    </MembershipContext>,
  );
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  return IS_ANDROID
    ? DateTimePickerAndroid.open.mock.lastCall[0]
    : screen.UNSAFE_getByType(DateTimePicker).props;
}

function confirmInstant(picker, instant) {
  act(() => picker.onValueChange({}, new Date(instant)));
  if (!IS_ANDROID) fireEvent.press(screen.getByRole('button', { name: 'Done' }));
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  jest.clearAllMocks();
});

test('the picker opens in UTC on the value, also one that daylight saving skips', () => {
  expect(openPicker({ mode: 'time', value: '01:30' })).toMatchObject({
    timeZoneName: 'UTC',
    value: new Date('2026-03-29T01:30:00Z'),
  });
});

test("an empty date opens on today in the company's time zone", () => {
  const picker = openPicker({ mode: 'date', value: null }, 'Pacific/Auckland');

  expect(picker.value.toISOString()).toMatch(/^2026-03-30/);
});

test.each([
  ['time', '2026-03-29T01:45:00Z', '01:45'],
  ['time', '2026-03-29T00:00:00Z', '00:00'],
  ['date', '2026-07-01T23:59:00Z', '2026-07-01'],
  ['date', '2026-12-31T00:00:00Z', '2026-12-31'],
])('a %s picked as %s is %s', (mode, instant, expectedValue) => {
  confirmInstant(openPicker({ mode, value: null }), instant);

  expect(onChange.mock.calls).toEqual([[expectedValue]]);
});
