import type { Policy } from '@shiftlark/domain/schemas/policies';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPoliciesInfiniteQuery } from '../../api/records';
import { AppText } from '../../components/AppText';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { ExpiryLine } from '../records/Expiry';
import { RecordCard, type RecordItemProps } from '../records/RecordCard';
import { RecordListScreen } from '../records/RecordListScreen';
import { useRecordFilter } from '../records/useRecordFilter';

const PolicyCard = memo(function PolicyCard(props: RecordItemProps<Policy>): ReactNode {
  const { t } = useTranslation();
  const { insurer, policyNumber, coverage, expiry, expiresOn } = props.record;
  return (
    <RecordCard
      {...props}
      resource="policies"
      title={insurer}
      hint={t('records.policies.numbered', { policyNumber })}
    >
      <AppText color="label" numberOfLines={2}>
        {coverage}
      </AppText>
      <ExpiryLine expiry={expiry} expiresOn={expiresOn} />
    </RecordCard>
  );
});

export function InsuranceScreen({
  route: { name, params },
}: ScreenComponentProps<'Insurance' | 'CompanyInsurance'>): ReactNode {
  const filter = useRecordFilter({ params, isCompanyWide: name === 'CompanyInsurance' });
  const query = useListPoliciesInfiniteQuery(filter.queryArgs);
  return (
    <RecordListScreen resource="policies" filter={filter} query={query} ItemCard={PolicyCard} />
  );
}
