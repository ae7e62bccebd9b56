import { skipToken } from '@reduxjs/toolkit/query';
import { useGetMemberQuery } from '../api/members';
import { useMembership } from './useMembership';

/** Undefined without a `memberId`, and an ellipsis while the name loads. */
export function useMemberName(memberId: string | null | undefined): string | undefined {
  const viewer = useMembership().member;
  const isViewer = memberId === viewer.id;
  const { currentData: member } = useGetMemberQuery(memberId && !isViewer ? memberId : skipToken);
  if (isViewer) return viewer.displayName;
  return memberId ? (member?.displayName ?? '…') : undefined;
}
