import type { Allocation } from '@shiftlark/domain/schemas/allocations';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAllocationsInfiniteQuery } from '../../api/records';
import { Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { RecordCard, type RecordItemProps } from '../records/RecordCard';
import { RecordListScreen } from '../records/RecordListScreen';
import { useRecordFilter } from '../records/useRecordFilter';
import { AllocationBar, AllocationStatusPill, usePeriodFormatter } from './AllocationParts';

const AllocationCard = memo(function AllocationCard(props: RecordItemProps<Allocation>): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const { projectName, status, peak } = props.record;
  return (
    <RecordCard
      {...props}
      resource="allocations"
      title={projectName}
      hint={formatPeriod(props.record)}
    >
      <AllocationBar allocation={props.record} />
      <Row gap="sm" isWrapping>
        <AllocationStatusPill status={status} />
        {peak.isOverallocated && status !== 'ended' && (
          <Pill
            tone="warning"
            icon="warning"
            label={t('records.allocations.peakTotal', { percent: peak.percent })}
          />
        )}
      </Row>
    </RecordCard>
  );
});

export function ProjectsScreen({
  route: { name, params },
}: ScreenComponentProps<'Projects' | 'CompanyProjects'>): ReactNode {
  const filter = useRecordFilter({ params, isCompanyWide: name === 'CompanyProjects' });
  const query = useListAllocationsInfiniteQuery(filter.queryArgs);
  return (
    <RecordListScreen
      resource="allocations"
      filter={filter}
      query={query}
      ItemCard={AllocationCard}
    />
  );
}
