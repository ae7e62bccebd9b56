import { skipToken } from '@reduxjs/toolkit/query';
import type { LocalDate } from '@shiftlark/domain/time/units';
import { useListInconsistenciesInfiniteQuery } from '../../api/inconsistencies';
import { usePagedItems } from '../../components/lists/PagedList';
import { useToday } from '../../hooks/useNow';

/** The work day of the member's latest open `missing_out`, or else today. Undefined until loaded. */
export function useSuggestedDate(memberId: string | null): LocalDate | undefined {
  const today = useToday();
  const items = usePagedItems(
    useListInconsistenciesInfiniteQuery(
      memberId ? { memberId, kind: 'missing_out', status: 'open' } : skipToken,
    ),
  );
  return items && (items[0]?.date ?? today);
}
