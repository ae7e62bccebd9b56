import { BYTES_PER_MB } from '@shiftlark/domain/limits';
import type { FastifyRequest } from 'fastify';
import { ApiError, createFieldError } from '../core/errors';

export interface Upload {
  name: string;
  content: Buffer;
}

async function readFilePart(
  request: FastifyRequest,
  maxBytes: number,
): Promise<Upload | undefined> {
  try {
    // The parser truncates at `fileSize`; the extra byte tells an oversize file from a full one.
    const part = await request.file({
      throwFileSizeLimit: false,
      limits: { fileSize: maxBytes + 1, files: 1, fields: 10 },
    });
    return part && { name: part.filename || 'file', content: await part.toBuffer() };
  } catch {
    throw new ApiError(422, 'malformed_request');
  }
}

/** Reads the single, non-empty file of a multipart request. `maxBytes` is inclusive. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Upload> {
  if (!request.isMultipart()) throw new ApiError(415, 'unsupported_content_type');
  const upload = await readFilePart(request, maxBytes);
  if (!upload) throw createFieldError('file', 'file_missing');
  if (upload.content.length === 0) throw createFieldError('file', 'file_empty');
  if (upload.content.length > maxBytes) {
    throw new ApiError(413, 'file_too_large', { maximum: maxBytes / BYTES_PER_MB });
  }
  return upload;
}
