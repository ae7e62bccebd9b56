import { AUDIT_ENTITY_TYPES } from '@shiftlark/domain/audit';
import { idSchema } from '@shiftlark/domain/schemas/common';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useListAuditEntriesInfiniteQuery } from '../../api/audit-entries';
import { FilterChip } from '../../components/FilterChip';
import { FilterBar } from '../../components/layout/FilterBar';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { MemberFilter } from '../../components/people/MemberFilter';
import { TimezoneNote } from '../../components/TimezoneNote';
import { useParam } from '../../navigation/useParam';
import { useRangeParams } from '../../navigation/useRangeParams';
import { APPEARANCE_BY_ENTITY_TYPE, AuditEntryCard } from './AuditEntryCard';
import { DateRangeFilter } from './DateRangeFilter';

const entityTypeSchema = z.enum(AUDIT_ENTITY_TYPES);

export function AuditTrailScreen(): ReactNode {
  const { t } = useTranslation();
  const [entityType, setEntityType] = useParam('entityType', entityTypeSchema);
  const [memberId, setMemberId] = useParam('memberId', idSchema);
  const [range, setRange] = useRangeParams();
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
