import type { ReactNode } from 'react';
import { ErrorBanner } from '../Banner';
import { WorkDaySection } from '../clocks/WorkDaySection';
import { Skeleton } from '../Skeleton';
import type { ClockPreview } from './useClockPreview';

export function PreviewedWorkDay({ query, date }: Pick<ClockPreview, 'query' | 'date'>): ReactNode {
  if (!date) return null;
  if (query.currentData)
    return <WorkDaySection date={date} day={query.currentData.find((day) => day.date === date)} />;
  return query.error ? (
    <ErrorBanner error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton rowCount={2} />
  );
}
