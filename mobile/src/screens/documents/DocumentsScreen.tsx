import type { ReactNode } from 'react';
import { useListDocumentsInfiniteQuery } from '../../api/records';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { RecordListScreen } from '../records/RecordListScreen';
import { useRecordFilter } from '../records/useRecordFilter';
import { DocumentCard } from './DocumentCard';

export function DocumentsScreen({ route }: ScreenComponentProps<'Documents'>): ReactNode {
  const filter = useRecordFilter({ params: route.params });
  const query = useListDocumentsInfiniteQuery(filter.queryArgs);
  return (
    <RecordListScreen resource="documents" filter={filter} query={query} ItemCard={DocumentCard} />
  );
}
