import { act, renderHook } from '@testing-library/react-native';
import { useOptimisticValue } from '../src/hooks/useOptimisticValue';

jest.useFakeTimers();

function renderControl(value) {
  const onChange = jest.fn();
  const { result } = renderHook(() => useOptimisticValue(value, onChange));
  return {
    onChange,
    getShownValue: () => result.current[0],
    changeValue: (newValue) => act(() => result.current[1](newValue)),
  };
}

test('the new value is shown before onChange is called', () => {
  const { changeValue, getShownValue, onChange } = renderControl('pending');

  changeValue('decided');

  expect(getShownValue()).toBe('decided');
  expect(onChange).not.toHaveBeenCalled();
});

test('a change to undefined is shown', () => {
  const { changeValue, getShownValue } = renderControl('expense');

  changeValue(undefined);

  expect(getShownValue()).toBeUndefined();
});

test('onChange receives each of two quick changes, in order', () => {
  const { changeValue, onChange } = renderControl(2026);

  changeValue(2027);
  changeValue(2028);
  act(() => jest.runAllTimers());

  expect(onChange.mock.calls).toEqual([[2027], [2028]]);
});

test('the old value returns if onChange ignores the change', () => {
  const { changeValue, getShownValue } = renderControl('pending');

  changeValue('decided');
  act(() => jest.runAllTimers());

  expect(getShownValue()).toBe('pending');
});
