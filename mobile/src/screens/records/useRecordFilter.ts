import type { RecordQuery } from '@shiftlark/domain/schemas/records';
import { useState } from 'react';
import type { Filter } from '../../api/paging';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useMembership } from '../../hooks/useMembership';
import type { RecordListParams } from '../../navigation/screens/records';

export interface RecordFilter {
  /** It has a `memberId` unless the list covers the company. */
  queryArgs: Filter<RecordQuery>;
  search: string;
  setSearch: (search: string) => void;
}

/** A company-wide list can be searched. Any other is one member's, by default the viewer's. */
export function useRecordFilter({
  params,
  isCompanyWide,
}: {
  params: RecordListParams;
  isCompanyWide?: boolean;
}): RecordFilter {
  const { member } = useMembership();
  const [search, setSearch] = useState('');
  const debouncedSearch = useDebouncedValue(search);
  const queryArgs = isCompanyWide
    ? { search: debouncedSearch }
    : { memberId: params?.memberId || member.id };
  return { queryArgs, search, setSearch };
}
