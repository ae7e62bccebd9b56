import { MAX_PAGE_SIZE } from '@shiftlark/domain/limits';
import { MAX_ROSTER_MEMBER_COUNT } from '@shiftlark/domain/roster/limits';
import type { Page } from '@shiftlark/domain/schemas/common';
import type { Member, MemberQuery } from '@shiftlark/domain/schemas/members';
import { baseApi } from './base';
import type { Cursor, Filter } from './paging';

export const { useLazyListMemberIdsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    /** Stops paging once past `MAX_ROSTER_MEMBER_COUNT`, since validation refuses that selection. */
    listMemberIds: build.query<string[], Filter<MemberQuery>>({
      async queryFn(filter, _api, _options, sendQuery) {
        const memberIds: string[] = [];
        let cursor: Cursor = null;
        do {
          const query = { ...filter, cursor, limit: MAX_PAGE_SIZE };
          const { data, error } = await sendQuery({ path: '/members', query });
          if (error) return { error };
          const page = data as Page<Member>;
          memberIds.push(...page.items.map(({ id }) => id));
          cursor = page.nextCursor;
        } while (cursor && memberIds.length <= MAX_ROSTER_MEMBER_COUNT);
        return { data: memberIds };
      },
    }),
  }),
});
