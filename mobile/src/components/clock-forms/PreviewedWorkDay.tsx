import type { ReactNode } from 'react';
import { WorkDaySection } from '../clocks/WorkDaySection';
import { QueryPlaceholder } from '../QueryPlaceholder';
import type { ClockPreview } from './useClockPreview';

export function PreviewedWorkDay({ query, date }: Pick<ClockPreview, 'query' | 'date'>): ReactNode {
  if (!date) return null;
  if (query.currentData)
    return <WorkDaySection date={date} day={query.currentData.find((day) => day.date === date)} />;
  return <QueryPlaceholder query={query} rowCount={2} />;
}
