import { REQUEST_TYPES, type RequestType } from '@shiftlark/domain/enums';
import { idSchema } from '@shiftlark/domain/schemas/common';
import { z } from 'zod';
import { useParam } from '../../navigation/useParam';

const typeSchema = z.enum(REQUEST_TYPES);

export interface ApprovalFilterState {
  filter: { type?: RequestType; memberId?: string; teamId?: string };
  setType: (type: RequestType | undefined) => void;
  setMemberId: (memberId: string | undefined) => void;
  setTeamId: (teamId: string | undefined) => void;
}

export function useApprovalFilter(): ApprovalFilterState {
  const [type, setType] = useParam('type', typeSchema);
  const [memberId, setMemberId] = useParam('memberId', idSchema);
  const [teamId, setTeamId] = useParam('teamId', idSchema);
  return { filter: { type, memberId, teamId }, setType, setMemberId, setTeamId };
}
