import type { ColumnOverride, DateOrder, ImportKind } from '@shiftlark/domain/imports/fields';
import type { PeopleImportReport, ShiftImportReport } from '@shiftlark/domain/schemas/imports';
import type { FileUpload } from '../services/files/local-file';
import { baseApi } from './base';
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

export const { usePreviewImportQuery, useSaveImportMutation } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    // It provides no tags, because each refetch uploads the file again.
    previewImport: build.query<FullImportReport, ImportInput>({
      query: ({ kind, upload, options }) => ({
        path: `/imports/${kind}/preview`,
        query: options,
        upload,
      }),
      keepUnusedDataFor: 0,
    }),
    saveImport: build.mutation<FullImportReport, ImportInput>({
      query: ({ kind, upload, options }) => ({ path: `/imports/${kind}`, query: options, upload }),
      invalidatesTags: (_report, _error, { kind }) =>
        kind === 'people' ? ORGANIZATION_TAGS : ['shifts'],
    }),
  }),
});
