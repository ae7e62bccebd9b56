import type { ColumnOverride, DateOrder, ImportKind } from '@shiftlark/domain/imports/fields';
import { MAX_IMPORT_FILE_BYTES } from '@shiftlark/domain/imports/limits';
import { BYTES_PER_MB } from '@shiftlark/domain/limits';
import type { PeopleImportReport, ShiftImportReport } from '@shiftlark/domain/schemas/imports';
import { i18n } from '../i18n/i18n';
import type { Failure } from '../services/failure';
import type { FileUpload } from '../services/files/local-file';
import { getFileSize } from '../services/files/transfer';
import { sendRequest, type ApiResult } from '../services/http';
import { baseApi, sendAuthenticated } from './base';
import { ORGANIZATION_TAGS } from './company';

export type FullImportReport = PeopleImportReport | ShiftImportReport;

/** How to read a file, as far as the user has chosen. The server infers the rest. */
export interface ImportOptions {
  sheetIndex?: number;
  columns?: ColumnOverride[];
  dateOrder?: DateOrder;
  /** A `line:email` answer to each `manager` question. */
  managers?: string[];
}

export interface ImportInput {
  kind: ImportKind;
  upload: FileUpload;
  options: ImportOptions;
}

/** Refuses a file on the device, with the status that the server would give after the upload. */
async function findFileFailure(uri: string): Promise<Failure | undefined> {
  // A browser can no longer read a file that was edited after it was picked.
  const sizeBytes = await getFileSize(uri).catch(() => undefined);
  if (sizeBytes === undefined)
    return { code: 'file_missing', status: 422, message: i18n.t('imports.fileChanged') };
  if (sizeBytes <= MAX_IMPORT_FILE_BYTES) return undefined;
  const maximum = MAX_IMPORT_FILE_BYTES / BYTES_PER_MB;
  return {
    code: 'file_too_large',
    status: 413,
    message: i18n.t('errors.file_too_large', { maximum }),
  };
}

export const { usePreviewImportQuery, useSaveImportMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // It provides no tags, because each refetch uploads the file again.
    previewImport: build.query<FullImportReport, ImportInput>({
      async queryFn({ kind, upload, options }, api) {
        const error = await findFileFailure(upload.file.uri);
        if (error) return { error };
        const request = { path: `/imports/${kind}/preview`, query: options, upload };
        const result = await sendAuthenticated(api, (token) => sendRequest(request, token));
        return result as ApiResult<FullImportReport>;
      },
      keepUnusedDataFor: 0,
    }),
    saveImport: build.mutation<FullImportReport, ImportInput>({
      query: ({ kind, upload, options }) => ({ path: `/imports/${kind}`, query: options, upload }),
      invalidatesTags: (_report, _error, { kind }) =>
        kind === 'people' ? ORGANIZATION_TAGS : ['shifts'],
    }),
  }),
});
