import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetAllocationQuery } from '../../api/records';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/ListRow';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { RecordDetailScreen } from '../records/RecordDetailScreen';
import {
  AllocationBar,
  AllocationStatusPill,
  OverallocationBanner,
  usePeriodFormatter,
} from './AllocationParts';

export function AllocationDetailScreen({
  route,
}: ScreenComponentProps<'AllocationDetail'>): ReactNode {
  const { t } = useTranslation();
  const formatPeriod = usePeriodFormatter();
  const query = useGetAllocationQuery(route.params.id);
  return (
    <RecordDetailScreen
      resource="allocations"
      query={query}
      getTitle={({ projectName }) => projectName}
      renderStatus={({ status }) => <AllocationStatusPill status={status} />}
    >
      {(allocation) => (
        <>
          <Card>
            <AppText variant="row" color="label">
              {t('records.allocations.share')}
            </AppText>
            <AllocationBar allocation={allocation} />
            <OverallocationBanner peak={allocation.peak} />
          </Card>
          <RowGroup>
            <DetailRow icon="calendar" label={t('common.dates')} value={formatPeriod(allocation)} />
          </RowGroup>
        </>
      )}
    </RecordDetailScreen>
  );
}
