import { useState } from 'react';

/**
 * For a control whose `onChange` renders a list or a screen. The control shows its new value at once,
 * and `onChange` is called in a later task. Not for a value that one more tap can save.
 */
export function useOptimisticValue<Value>(
  value: Value,
  onChange: (value: Value) => void,
): [shownValue: Value, changeValue: (value: Value) => void] {
  const [pendingChange, setPendingChange] = useState<{ value: Value }>();

  function changeValue(newValue: Value): void {
    const change = { value: newValue };
    setPendingChange(change);
    setTimeout(() => {
      onChange(newValue);
      setPendingChange((latestChange) => (latestChange === change ? undefined : latestChange));
    });
  }

  return [pendingChange ? pendingChange.value : value, changeValue];
}
