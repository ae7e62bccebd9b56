import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/layout/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { MemberFilter } from '../../components/people/MemberFilter';
import { TeamFilter } from '../../components/people/TeamFilter';
import { useMembership } from '../../hooks/useMembership';
import { buildTypeOption } from './request-format';
import type { ApprovalFilterState } from './useApprovalFilter';

export function ApprovalFilters({
  filter,
  setType,
  setMemberId,
  setTeamId,
}: ApprovalFilterState): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  return (
    <FilterBar>
      <FilterChip
        title={t('requests.type')}
        allLabel={t('requests.approvals.allTypes')}
        options={listEnabledRequestTypes(company).map(buildTypeOption)}
        value={filter.type}
        onChange={setType}
      />
      <MemberFilter memberId={filter.memberId} onChange={setMemberId} />
      <TeamFilter teamId={filter.teamId} onChange={setTeamId} />
    </FilterBar>
  );
}
