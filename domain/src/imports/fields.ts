export const IMPORT_KINDS = ['people', 'shifts'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

/** What a column of each kind of file can hold. */
export const FIELDS_BY_IMPORT_KIND = {
  people: [
    'displayName',
    'firstName',
    'lastName',
    'email',
    'role',
    'team',
    'manager',
    'employeeNumber',
  ],
  shifts: [
    'email',
    'employeeNumber',
    'displayName',
    'firstName',
    'lastName',
    'date',
    'start',
    'end',
    'endDate',
    'breakMinutes',
  ],
} as const satisfies Record<ImportKind, string[]>;
export type ImportField = (typeof FIELDS_BY_IMPORT_KIND)[ImportKind][number];

/** The field that the user chose for a column. `auto` leaves it to the column's heading. */
export type ColumnOverride = ImportField | 'ignored' | 'auto';

export const DATE_ORDERS = ['day_first', 'month_first'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** What the server is doing with a file that is being saved, in order. */
export type ImportStage = 'reading' | 'checking' | 'saving';
