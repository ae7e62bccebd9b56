import { randomBytes } from 'node:crypto';
import { parse } from 'node:path';
import { removeDuplicates } from '@shiftlark/domain/collections';
import { FILE_MIME_TYPES } from '@shiftlark/domain/enums';
import { BYTES_PER_MB } from '@shiftlark/domain/limits';
import { nameSchema } from '@shiftlark/domain/schemas/common';
import type { StoredFile } from '@shiftlark/domain/schemas/files';
import { DAY_MS } from '@shiftlark/domain/time/units';
import { fileTypeFromBuffer } from 'file-type';
import { getCurrentInstant, type Actor, type Context } from '../../core/context';
import { ApiError, createFieldError } from '../../core/errors';
import { assignFileOwner, insertFile, type FileOwner } from '../../db/queries/files';
import { sanitizeImage } from '../../formats/images';
import type { RateLimit } from '../../gateways/rate-limiter';
import type { Upload } from '../../http/upload';

const BYTES_PER_KB = 1024;
const UPLOADED_KB_PER_MEMBER: RateLimit = {
  name: 'uploaded_kb',
  maxCount: (2000 * BYTES_PER_MB) / BYTES_PER_KB,
  windowMs: DAY_MS,
};

export async function storeUpload(
  context: Context,
  actor: Actor,
  upload: Upload,
): Promise<StoredFile> {
  const detectedType = await fileTypeFromBuffer(upload.content);
  const mime = FILE_MIME_TYPES.find((candidate) => candidate === detectedType?.mime);
  if (!detectedType || !mime) throw new ApiError(415, 'file_type_unsupported');

  const sizeKb = Math.ceil(upload.content.length / BYTES_PER_KB);
  await context.rateLimiter.consumeQuota(UPLOADED_KB_PER_MEMBER, actor.member.id, sizeKb);

  const content = mime === 'application/pdf' ? upload.content : await sanitizeImage(upload.content);
  const baseName = nameSchema.safeParse(parse(upload.name).name).data ?? 'file';
  const file = {
    path: `${randomBytes(16).toString('hex')}.${detectedType.ext}`,
    // The extension follows the content, so a download never opens as another type.
    name: `${baseName}.${detectedType.ext}`,
    mime,
    sizeBytes: content.length,
  };
  // The row goes first: if the write fails, the sweep finds the row and removes any partial content.
  await insertFile(context.db, {
    ...file,
    uploadedBy: actor.member.id,
    uploadedAt: getCurrentInstant(context),
  });
  await context.fileStore.writeFile(file.path, content);
  return file;
}

/**
 * Attaches the actor's own unattached uploads to a record, in that record's transaction. Any other
 * path is a validation error on `field`.
 */
export async function attachFiles(
  context: Context,
  actor: Actor,
  { field, paths, ...owner }: FileOwner & { field: string; paths: readonly string[] },
): Promise<StoredFile[]> {
  if (paths.length === 0) return [];
  const uniquePaths = removeDuplicates(paths);
  const files = await assignFileOwner(context.db, uniquePaths, actor.member.id, owner);
  if (files.length < uniquePaths.length) throw createFieldError(field, 'upload_not_found');
  return files;
}
