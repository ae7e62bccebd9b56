import { skipToken } from '@reduxjs/toolkit/query';
import { useGetMemberQuery } from '../api/members';

/** Undefined without a `memberId`, and an ellipsis while the name loads. */
export function useMemberName(memberId: string | null | undefined): string | undefined {
  const { currentData: member } = useGetMemberQuery(memberId || skipToken);
  return memberId ? (member?.displayName ?? '…') : undefined;
}
