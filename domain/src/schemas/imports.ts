import { z } from 'zod';
import { TABLE_FORMATS } from '../enums';
import {
  DATE_ORDERS,
  FIELDS_BY_IMPORT_KIND,
  type ColumnOverride,
  type ImportKind,
} from '../imports/fields';
import { MAX_IMPORT_COLUMN_COUNT } from '../imports/limits';
import { emailSchema } from './common';

const fieldSchema = z.enum([...FIELDS_BY_IMPORT_KIND.people, ...FIELDS_BY_IMPORT_KIND.shifts]);
const commaSeparatedSchema = z.string().transform((text) => (text ? text.split(',') : []));

function createColumnsSchema(kind: ImportKind): z.ZodOptional<z.ZodType<ColumnOverride[], string>> {
  const overrideSchema = z.enum([...FIELDS_BY_IMPORT_KIND[kind], 'ignored', 'auto']);
  return commaSeparatedSchema
    .pipe(z.array(overrideSchema).max(MAX_IMPORT_COLUMN_COUNT))
    .optional()
    .describe('A field, `ignored` or `auto` for each column from the left: `auto,email,ignored`');
}

const sheetIndexSchema = z.coerce
  .number()
  .int()
  .min(0)
  .optional()
  .describe('An index into `sheetNames`. Defaults to the first worksheet with known headings');

const managerAnswerSchema = z
  .string()
  .transform((text) => text.split(':'))
  .pipe(z.tuple([z.coerce.number<string>().int(), emailSchema]));

export const peopleImportQuerySchema = z.object({
  columns: createColumnsSchema('people'),
  sheetIndex: sheetIndexSchema,
  managers: commaSeparatedSchema
    .pipe(z.array(managerAnswerSchema))
    .optional()
    .describe(
      'The line and chosen address of each `manager` question: `4:a@example.com,9:b@example.com`',
    ),
});
export type PeopleImportQuery = z.infer<typeof peopleImportQuerySchema>;

export const shiftImportQuerySchema = z.object({
  columns: createColumnsSchema('shifts'),
  sheetIndex: sheetIndexSchema,
  dateOrder: z.enum(DATE_ORDERS).optional(),
});
export type ShiftImportQuery = z.infer<typeof shiftImportQuerySchema>;

export const importTemplateQuerySchema = z.object({ format: z.enum(TABLE_FORMATS).default('csv') });

const columnSchema = z.object({
  /** Empty when the column has no heading. */
  heading: z.string(),
  /** The column's first value. Empty when it has none. */
  example: z.string(),
  /** Null when the column is ignored: nothing in it is stored. */
  field: fieldSchema.nullable(),
});
export type ImportColumn = z.infer<typeof columnSchema>;

const questionSchema = z.discriminatedUnion('type', [
  /** Which of `columnIndexes` holds `field`? Answered in `columns`. */
  z.object({
    type: z.literal('column'),
    message: z.string(),
    field: fieldSchema,
    columnIndexes: z.array(z.number()),
  }),
  /** Which date is the value on `line`? Answered in `dateOrder`. */
  z.object({
    type: z.literal('date_order'),
    message: z.string(),
    line: z.number(),
    options: z.array(z.object({ dateOrder: z.enum(DATE_ORDERS), date: z.string() })),
  }),
  /** Who is the manager named on `line`, and on the other lines of its team? Answered in `managers`. */
  z.object({
    type: z.literal('manager'),
    message: z.string(),
    line: z.number(),
    options: z.array(z.object({ displayName: z.string(), email: z.string() })),
  }),
]);
export type ImportQuestion = z.infer<typeof questionSchema>;

/** Saving is refused while there is a question or an error. */
const reportSchema = z.object({
  /** The worksheets that have content. Empty for a text file. */
  sheetNames: z.array(z.string()),
  sheetIndex: z.number(),
  columns: z.array(columnSchema),
  /** Rows are not counted or checked while there is a `column` or `date_order` question. */
  questions: z.array(questionSchema),
  counts: z.object({
    added: z.number(),
    changed: z.number(),
    unchanged: z.number(),
    /** Rows that repeat an earlier row, and so are skipped. */
    repeated: z.number(),
    errors: z.number(),
  }),
  errors: z.array(z.object({ line: z.number(), code: z.string(), message: z.string() })),
  canSave: z.boolean(),
});
export type ImportReport = z.infer<typeof reportSchema>;

const changeSchema = z.object({
  line: z.number(),
  action: z.enum(['added', 'changed']),
  memberName: z.string(),
});

export const peopleImportReportSchema = reportSchema.extend({
  /** Changes to existing people come first. */
  changes: z.array(
    changeSchema.extend({
      /** Null for someone who is not in the file, but whose team gets a manager. */
      line: z.number().nullable(),
      email: z.string(),
      /** Teams and managers are given by name, and a role as one of `ROLES`. */
      fields: z.array(
        z.object({ field: fieldSchema, from: z.string().nullable(), to: z.string().nullable() }),
      ),
    }),
  ),
  newTeamCount: z.number(),
  newTeamNames: z.array(z.string()),
});
export type PeopleImportReport = z.infer<typeof peopleImportReportSchema>;

const shiftTimesSchema = z.object({ start: z.string(), end: z.string(), breakMinutes: z.number() });

export const shiftImportReportSchema = reportSchema.extend({
  /** Changes to existing shifts come first. */
  changes: z.array(
    changeSchema.extend({
      date: z.string(),
      ...shiftTimesSchema.shape,
      previous: shiftTimesSchema.nullable(),
    }),
  ),
  /** The order that dates were read in, or null if none was given or found in the file. */
  dateOrder: z.enum(DATE_ORDERS).nullable(),
});
export type ShiftImportReport = z.infer<typeof shiftImportReportSchema>;
