import { MAX_NAME_LENGTH } from '@shiftlark/domain/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { TextBox } from './TextBox';

export function SearchBox({
  value,
  onChange,
}: {
  value: string;
  onChange: (value: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const label = t('common.search');
  return (
    <TextBox
      isCompact
      role="searchbox"
      aria-label={label}
      placeholder={label}
      icon="search"
      enterKeyHint="search"
      autoCorrect={false}
      maxLength={MAX_NAME_LENGTH}
      value={value}
      onChangeText={onChange}
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            label={t('common.clearField', { label })}
            onPress={() => onChange('')}
          />
        )
      }
    />
  );
}
