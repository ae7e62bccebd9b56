import type { ImportColumn } from '@shiftlark/domain/schemas/imports';
import { useTranslation } from 'react-i18next';
import type { Option } from '../../components/option';

/** Each column's heading and first value. An option's value is the column's index. */
export function useColumnOptions(columns: ImportColumn[]): Option[] {
  const { t } = useTranslation();
  return columns.map(({ heading, example }, index) => ({
    value: String(index),
    label: heading || t('imports.unnamedColumn', { number: index + 1 }),
    hint: example,
  }));
}
