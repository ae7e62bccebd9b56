import type { Company } from '@shiftlark/domain/schemas/company';
import type { Member } from '@shiftlark/domain/schemas/members';
import { createContext, useContext } from 'react';

export interface Membership {
  member: Member;
  company: Company;
}

export const MembershipContext = createContext<Membership | null>(null);

/** The signed-in member and their company. */
export function useMembership(): Membership {
  const membership = useContext(MembershipContext);
  if (!membership) throw new Error('useMembership was called outside MembershipContext');
  return membership;
}
