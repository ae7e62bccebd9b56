import type { Language } from '@shiftlark/domain/enums';
import {
  FIELDS_BY_IMPORT_KIND,
  type ColumnOverride,
  type ImportField,
  type ImportKind,
} from '@shiftlark/domain/imports/fields';
import { matchHeading } from '@shiftlark/domain/imports/vocabulary';
import type { ImportColumn, ImportQuestion } from '@shiftlark/domain/schemas/imports';
import { translate } from '../../i18n/translate';

/** A file needs one field of each group. The first field is the one that is asked for. */
const REQUIRED_FIELD_GROUPS: Record<ImportKind, [ImportField, ...ImportField[]][]> = {
  people: [['email']],
  shifts: [['email', 'employeeNumber', 'displayName', 'firstName'], ['date'], ['start'], ['end']],
};

export function listMissingFields(
  kind: ImportKind,
  fields: readonly (ImportField | null | undefined)[],
): ImportField[] {
  return REQUIRED_FIELD_GROUPS[kind]
    .filter((group) => !group.some((field) => fields.includes(field)))
    .map(([field]) => field);
}

/** Gives each field to at most one column. A field that several columns match is asked about. */
export function matchColumns(
  kind: ImportKind,
  sources: readonly Omit<ImportColumn, 'field'>[],
  overrides: readonly ColumnOverride[],
  language: Language,
): { columns: ImportColumn[]; questions: ImportQuestion[] } {
  const candidates = sources.map(({ heading }, index) => {
    const override = overrides[index] ?? 'auto';
    if (override !== 'auto') return override === 'ignored' ? null : override;
    const field = matchHeading(heading, kind);
    return field && !overrides.includes(field) ? field : null;
  });
  const allIndexes = [...sources.keys()];
  const listIndexes = (field: ImportField): number[] =>
    allIndexes.filter((index) => candidates[index] === field);
  const ambiguousFields: ImportField[] = FIELDS_BY_IMPORT_KIND[kind].filter(
    (field) => listIndexes(field).length > 1,
  );

  function createQuestion(field: ImportField, columnIndexes: number[]): ImportQuestion {
    const label = translate(language, `terms.importFields.${field}`);
    const message = translate(language, 'imports.columnQuestion', { field: label });
    return { type: 'column', message, field, columnIndexes };
  }

  return {
    columns: sources.map((source, index) => {
      const field = candidates[index];
      return { ...source, field: field && !ambiguousFields.includes(field) ? field : null };
    }),
    questions: [
      ...ambiguousFields.map((field) => createQuestion(field, listIndexes(field))),
      ...listMissingFields(kind, candidates).map((field) => createQuestion(field, allIndexes)),
    ],
  };
}
