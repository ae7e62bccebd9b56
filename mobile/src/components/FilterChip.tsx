import { useState, type ReactNode } from 'react';
import { useOptimisticValue } from '../hooks/useOptimisticValue';
import { Chip } from './Chip';
import type { IconName } from './Icon';
import type { Option } from './option';
import { OptionSheet } from './overlays/OptionSheet';

interface FilterChipProps<Value extends string> {
  title: string;
  /** The label of the option that turns the filter off. */
  allLabel: string;
  icon?: IconName;
  options: Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

export function FilterChip<Value extends string>({
  title,
  allLabel,
  icon = 'funnel-outline',
  options,
  value,
  onChange,
}: FilterChipProps<Value>): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [shownValue, changeValue] = useOptimisticValue(value, onChange);
  // A value from an address can be missing from `options`, and still filters the list.
  const selectedLabel = options.find((option) => option.value === shownValue)?.label ?? title;
  return (
    <>
      <Chip
        role="button"
        icon={icon}
        label={shownValue === undefined ? allLabel : selectedLabel}
        isSelected={shownValue !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet<Value | ''>
          title={title}
          options={[{ value: '', label: allLabel }, ...options]}
          value={value ?? ''}
          onChange={(newValue) => changeValue(newValue || undefined)}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
