import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import {
  useListDocumentsInfiniteQuery,
  useListDocumentSummariesInfiniteQuery,
} from '../../api/records';
import { SearchBox } from '../../components/forms/SearchBox';
import { Screen } from '../../components/layout/Screen';
import { PagedList, usePagedItems } from '../../components/lists/PagedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { openScreen } from '../../navigation/navigate';
import { useParam } from '../../navigation/useParam';
import { DocumentCard } from './DocumentCard';
import { DocumentSummaryCard } from './DocumentSummaryCard';

const viewSchema = z.enum(['people', 'expiring']);

export function EmployeeDocumentsScreen(): ReactNode {
  const { t } = useTranslation();
  const [view = 'people', setView] = useParam('view', viewSchema);
  const [searchText, setSearchText] = useState('');
  const search = useDebouncedValue(searchText);
  const peopleQuery = useListDocumentSummariesInfiniteQuery({ search });
  const expiringQuery = useListDocumentsInfiniteQuery({ search, expiring: true });
  const expiringCount = usePagedItems(expiringQuery)?.length;
  const countSuffix = expiringCount
    ? ` (${expiringCount}${expiringQuery.hasNextPage ? '+' : ''})`
    : '';

  const header = (
    <>
      <SegmentedControl
        options={[
          { value: 'people', label: t('records.documents.byPerson') },
          { value: 'expiring', label: t('records.documents.toRenew') + countSuffix },
        ]}
        value={view}
        onChange={setView}
      />
      <SearchBox value={searchText} onChange={setSearchText} />
    </>
  );

  return (
    <Screen
      title={t('navigation.destinations.EmployeeDocuments')}
      actions={[
        {
          icon: 'add',
          label: t('records.documents.add'),
          onPress: () => openScreen('DocumentForm'),
        },
      ]}
    >
      {view === 'people' ? (
        <PagedList
          query={peopleQuery}
          header={header}
          getKey={({ memberId }) => memberId}
          renderItem={(summary) => <DocumentSummaryCard summary={summary} />}
        />
      ) : (
        <PagedList
          query={expiringQuery}
          header={header}
          isFiltered={search !== ''}
          renderItem={(record) => <DocumentCard record={record} hasMemberName />}
          empty={{
            icon: 'checkmark-circle',
            title: t('records.documents.nothingToRenew'),
            hint: t('records.documents.nothingToRenewHint'),
          }}
        />
      )}
    </Screen>
  );
}
