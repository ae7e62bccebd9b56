import { z } from 'zod';
import { FILE_MIME_TYPES } from '../enums';
import { createTextSchema, instantSchema } from './common';

export const filePathSchema = createTextSchema(100).min(1);

export const storedFileSchema = z.object({
  path: z.string(),
  name: z.string(),
  mime: z.enum(FILE_MIME_TYPES),
  sizeBytes: z.number(),
});
export type StoredFile = z.infer<typeof storedFileSchema>;

export const fileTicketSchema = z.object({
  /** Relative to the server's address. Opens the file without a bearer header. */
  url: z.string(),
  expiresAt: instantSchema,
});
export type FileTicket = z.infer<typeof fileTicketSchema>;
