import type { MemberQuery } from '@shiftlark/domain/schemas/members';
import { useLazyListMemberIdsQuery } from '../../../api/members';
import { showErrorToast } from '../../../services/feedback';

interface MemberGroup {
  /** Undefined until `loadMemberIds` has run for the current filter. */
  memberIds: string[] | undefined;
  /** Shows a toast, and does not call `onLoad`, if the request fails. */
  loadMemberIds: (onLoad: (memberIds: string[]) => void) => void;
}

/** The active members that match a filter, across all pages, loaded on demand. */
export function useMemberGroup({
  teamId,
  search,
}: Pick<MemberQuery, 'teamId' | 'search'>): MemberGroup {
  const [listMemberIds, { currentData, originalArgs }] = useLazyListMemberIdsQuery();
  const isCurrent = originalArgs?.teamId === teamId && originalArgs?.search === search;
  return {
    memberIds: isCurrent ? currentData : undefined,
    loadMemberIds(onLoad) {
      listMemberIds({ status: 'active', teamId, search }).unwrap().then(onLoad, showErrorToast);
    },
  };
}
