import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import type { RequestType } from '@shiftlark/domain/enums';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FilterBar } from '../../components/layout/FilterBar';
import { FilterChip } from '../../components/FilterChip';
import { MemberFilter } from '../../components/people/MemberFilter';
import { TeamFilter } from '../../components/people/TeamFilter';
import { useMembership } from '../../hooks/useMembership';
import { buildTypeOption } from './request-format';

export interface ApprovalFilter {
  type?: RequestType;
  memberId?: string;
  teamId?: string;
}

export function ApprovalFilters({
  filter,
  onChange,
}: {
  filter: ApprovalFilter;
  onChange: (filter: ApprovalFilter) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  return (
    <FilterBar>
      <FilterChip
        title={t('requests.type')}
        allLabel={t('requests.approvals.allTypes')}
        options={listEnabledRequestTypes(company).map(buildTypeOption)}
        value={filter.type}
        onChange={(type) => onChange({ ...filter, type })}
      />
      <MemberFilter
        memberId={filter.memberId}
        onChange={(memberId) => onChange({ ...filter, memberId })}
      />
      <TeamFilter teamId={filter.teamId} onChange={(teamId) => onChange({ ...filter, teamId })} />
    </FilterBar>
  );
}
