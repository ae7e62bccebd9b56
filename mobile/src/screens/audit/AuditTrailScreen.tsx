import { AUDIT_ENTITY_TYPES, type AuditEntityType } from '@shiftlark/domain/audit';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAuditEntriesInfiniteQuery } from '../../api/audit-entries';
import { FilterChip } from '../../components/FilterChip';
import { FilterBar } from '../../components/layout/FilterBar';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { MemberFilter } from '../../components/people/MemberFilter';
import { TimezoneNote } from '../../components/TimezoneNote';
import { APPEARANCE_BY_ENTITY_TYPE, AuditEntryCard } from './AuditEntryCard';
import { DateRangeFilter } from './DateRangeFilter';

export function AuditTrailScreen(): ReactNode {
  const { t } = useTranslation();
  const [entityType, setEntityType] = useState<AuditEntityType>();
  const [memberId, setMemberId] = useState<string>();
  const [range, setRange] = useState<DateRange>();
  const query = useListAuditEntriesInfiniteQuery({ entityType, memberId, ...range });

  return (
    <Screen title={t('audit.title')} subtitle={t('audit.subtitle')}>
      <PagedList
        query={query}
        isFiltered={Boolean(entityType ?? memberId ?? range)}
        header={
          <>
            <FilterBar>
              <FilterChip
                title={t('audit.filters.kind')}
                allLabel={t('audit.filters.allKinds')}
                options={AUDIT_ENTITY_TYPES.map((value) => ({
                  value,
                  label: t(`audit.entityTypes.${value}`),
                  icon: APPEARANCE_BY_ENTITY_TYPE[value].icon,
                }))}
                value={entityType}
                onChange={setEntityType}
              />
              <MemberFilter memberId={memberId} onChange={setMemberId} />
              <DateRangeFilter range={range} onChange={setRange} />
            </FilterBar>
            <TimezoneNote />
          </>
        }
        empty={{ icon: 'receipt', title: t('audit.emptyTitle'), hint: t('audit.emptyHint') }}
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
      />
    </Screen>
  );
}
