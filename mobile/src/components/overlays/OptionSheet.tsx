import { matchesSearch } from '@shiftlark/domain/search';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { NoMatches } from '../EmptyState';
import { SearchBox } from '../forms/SearchBox';
import { useListSpacing } from '../lists/useListSpacing';
import type { Option } from '../option';
import { OptionRow } from './OptionRow';
import { Sheet } from './Sheet';

const MIN_SEARCHABLE_OPTION_COUNT = 10;

interface OptionSheetProps<Value extends string> {
  title: string;
  options: Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  onClose: () => void;
}

export function OptionSheet<Value extends string>({
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>): ReactNode {
  const spacingProps = useListSpacing();
  const [search, setSearch] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function selectOption(option: Option<Value>): void {
    onClose();
    onChange(option.value);
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      header={isSearchable && <SearchBox value={search} onChange={setSearch} />}
    >
      <FlatList
        data={options.filter(({ label, hint = '' }) => matchesSearch(`${label} ${hint}`, search))}
        keyExtractor={(option) => `option:${option.value}`}
        renderItem={({ item }) => (
          <OptionRow
            {...item}
            isSelected={item.value === value}
            onPress={() => selectOption(item)}
          />
        )}
        ListEmptyComponent={<NoMatches />}
        {...spacingProps}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
      />
    </Sheet>
  );
}
