import { skipToken } from '@reduxjs/toolkit/query';
import { newDocumentSchema } from '@shiftlark/domain/schemas/documents';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useGetDocumentQuery } from '../../api/records';
import { AttachmentsField } from '../../components/files/AttachmentsField';
import { DateTimeField } from '../../components/forms/DateTimeField';
import { TextField } from '../../components/forms/TextField';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { RecordFormScreen } from '../records/RecordFormScreen';

interface DocumentValues {
  memberId: string | null;
  title: string;
  category: string;
  expiresOn: string | null;
  path: string;
}

export function DocumentFormScreen({ route }: ScreenComponentProps<'DocumentForm'>): ReactNode {
  const { t } = useTranslation();
  const { id, memberId = null } = route.params ?? {};
  const query = useGetDocumentQuery(id ?? skipToken);
  const currentFile = query.currentData?.file;
  const fileLabels = currentFile
    ? {
        isOptional: true,
        label: t('records.documents.newFile'),
        hint: t('records.documents.newFileHint', { name: currentFile.name }),
      }
    : { label: t('records.documents.file') };

  return (
    <RecordFormScreen<DocumentValues>
      resource="documents"
      schema={newDocumentSchema}
      query={query}
      newValues={{ memberId, title: '', category: '', expiresOn: null, path: '' }}
    >
      {(form) => (
        <>
          <AttachmentsField form={form} name="path" maxCount={1} {...fileLabels} />
          <TextField form={form} name="title" label={t('records.documents.title')} />
          <TextField
            isOptional
            form={form}
            name="category"
            label={t('records.documents.category')}
            hint={t('records.documents.categoryHint')}
          />
          <DateTimeField
            isOptional
            form={form}
            name="expiresOn"
            mode="date"
            label={t('records.expiryDate')}
            hint={t('records.expiryHint')}
          />
        </>
      )}
    </RecordFormScreen>
  );
}
