import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDocumentQuery } from '../../api/records';
import { RowGroup } from '../../components/Card';
import { FileRow } from '../../components/files/FileRow';
import { DetailRow } from '../../components/ListRow';
import { useCompanyTime } from '../../hooks/useCompanyTime';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { ExpiryDateRow, ExpiryPill } from '../records/Expiry';
import { RecordDetailScreen } from '../records/RecordDetailScreen';

export function DocumentDetailScreen({ route }: ScreenComponentProps<'DocumentDetail'>): ReactNode {
  const { t } = useTranslation();
  const { formatCompanyDateTime } = useCompanyTime();
  const query = useGetDocumentQuery(route.params.id);
  return (
    <RecordDetailScreen
      resource="documents"
      query={query}
      getTitle={({ title }) => title}
      renderStatus={({ expiry }) => expiry && <ExpiryPill expiry={expiry} />}
    >
      {({ file, category, expiresOn, uploadedByName, uploadedAt }) => (
        <>
          <RowGroup>
            <FileRow file={file} />
          </RowGroup>
          <RowGroup>
            {category ? (
              <DetailRow icon="pricetag" label={t('records.documents.category')} value={category} />
            ) : null}
            <ExpiryDateRow expiresOn={expiresOn} />
            <DetailRow
              icon="cloud-upload"
              label={t('records.documents.uploadedBy', { name: uploadedByName })}
              value={formatCompanyDateTime(uploadedAt)}
            />
          </RowGroup>
        </>
      )}
    </RecordDetailScreen>
  );
}
