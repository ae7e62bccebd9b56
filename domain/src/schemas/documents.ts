import { z } from 'zod';
import { MAX_NAME_LENGTH } from '../limits';
import { createTextSchema, dateSchema, instantSchema, nameSchema } from './common';
import { filePathSchema, storedFileSchema } from './files';
import { expirySchema, memberRecordSchema, newRecordFields, recordQuerySchema } from './records';

export const documentSchema = memberRecordSchema.extend({
  title: z.string(),
  /** Free text, which may be empty. */
  category: z.string(),
  expiresOn: z.string().nullable(),
  expiry: expirySchema.nullable(),
  path: z.string(),
  file: storedFileSchema,
  // The next three describe the current file.
  uploadedBy: z.string(),
  uploadedByName: z.string(),
  uploadedAt: instantSchema,
});
export type EmployeeDocument = z.infer<typeof documentSchema>;

const editableFields = {
  title: nameSchema,
  category: createTextSchema(MAX_NAME_LENGTH),
  expiresOn: dateSchema.nullable(),
  path: filePathSchema,
};

export const newDocumentSchema = z.object({
  ...newRecordFields,
  ...editableFields,
  category: editableFields.category.default(''),
  expiresOn: editableFields.expiresOn.default(null),
});
export type NewDocument = z.infer<typeof newDocumentSchema>;

/** A new `path` replaces the file, and a null `expiresOn` clears the expiry. */
export const documentChangesSchema = z.object(editableFields).partial();
export type DocumentChanges = z.infer<typeof documentChangesSchema>;

export const documentQuerySchema = recordQuerySchema.extend({
  /** When true, lists what has expired or expires within the lead days, by date instead of title. */
  expiring: z.stringbool().optional(),
});
export type DocumentQuery = z.infer<typeof documentQuerySchema>;

export const documentSummarySchema = z.object({
  memberId: z.string(),
  memberName: z.string(),
  teamName: z.string().nullable(),
  documentCount: z.number(),
  expiringCount: z.number(),
  expiredCount: z.number(),
});
export type DocumentSummary = z.infer<typeof documentSummarySchema>;
