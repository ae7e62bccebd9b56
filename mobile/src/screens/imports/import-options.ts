import type { ImportField, ImportKind } from '@shiftlark/domain/imports/fields';
import type { FullImportReport, ImportOptions } from '../../api/imports';

/** The props of a part of the preview that changes how the file is read. */
export interface ImportOptionsProps {
  kind: ImportKind;
  report: FullImportReport;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** Gives `field` to the column at `columnIndex`. A column that was given it earlier becomes ignored. */
export function assignColumn(
  options: ImportOptions,
  columnIndex: number,
  field: ImportField | 'ignored',
): ImportOptions {
  const { columns: overrides = [] } = options;
  const columns = Array.from(
    { length: Math.max(overrides.length, columnIndex + 1) },
    (_, index) => {
      if (index === columnIndex) return field;
      return overrides[index] === field ? 'ignored' : (overrides[index] ?? 'auto');
    },
  );
  return { ...options, columns };
}
