import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetPolicyQuery } from '../../api/records';
import { RowGroup } from '../../components/Card';
import { DetailRow } from '../../components/ListRow';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { ExpiryDateRow, ExpiryPill } from '../records/Expiry';
import { RecordDetailScreen } from '../records/RecordDetailScreen';

export function PolicyDetailScreen({ route }: ScreenComponentProps<'PolicyDetail'>): ReactNode {
  const { t } = useTranslation();
  const query = useGetPolicyQuery(route.params.id);
  return (
    <RecordDetailScreen
      resource="policies"
      query={query}
      getTitle={({ insurer }) => insurer}
      renderStatus={({ expiry }) => <ExpiryPill expiry={expiry} />}
    >
      {({ policyNumber, coverage, expiresOn }) => (
        <RowGroup>
          <DetailRow icon="card" label={t('records.policies.policyNumber')} value={policyNumber} />
          <DetailRow icon="umbrella" label={t('records.policies.coverage')} value={coverage} />
          <ExpiryDateRow expiresOn={expiresOn} />
        </RowGroup>
      )}
    </RecordDetailScreen>
  );
}
