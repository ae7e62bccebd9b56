import type { FileTicket, StoredFile } from '@shiftlark/domain/schemas/files';
import type { FileUpload } from '../services/files/local-file';
import { deliverFile } from '../services/files/transfer';
import { fetchDownload, type ApiRequest } from '../services/http';
import { baseApi, sendAuthenticated } from './base';

export const filesApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    uploadFile: build.mutation<StoredFile, FileUpload>({
      // A phone's multipart part is named after its temporary copy, so the name goes in the query.
      query: (upload) => ({ path: '/files', query: { name: upload.file.name }, upload }),
    }),
    createFileTicket: build.mutation<FileTicket, string>({
      query: (path) => ({ method: 'POST', path: `/files/${path}/ticket` }),
    }),
    /** Hands a route's file to the share sheet, or to the browser's downloads. */
    downloadFile: build.mutation<null, Pick<ApiRequest, 'path' | 'query'>>({
      async queryFn(request, api) {
        const result = await sendAuthenticated(api, (token) => fetchDownload(request, token));
        if (result.error) return result;
        await deliverFile(result.data);
        return { data: null };
      },
    }),
  }),
});

export const { useUploadFileMutation, useCreateFileTicketMutation, useDownloadFileMutation } =
  filesApi;
