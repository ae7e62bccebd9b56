import { RESOURCES } from '@shiftlark/domain/realtime';
import type { AuditEntry, AuditQuery } from '@shiftlark/domain/schemas/audit-entries';
import type { Page } from '@shiftlark/domain/schemas/common';
import { baseApi } from './base';
import { definePagedQuery, type Cursor, type Filter } from './paging';

export const { useListAuditEntriesInfiniteQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    listAuditEntries: build.infiniteQuery<Page<AuditEntry>, Filter<AuditQuery>, Cursor>({
      ...definePagedQuery('/audit-entries'),
      // Nearly every resource's changes are audited.
      providesTags: RESOURCES,
    }),
  }),
});
