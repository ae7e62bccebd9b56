import type { ReactNode } from 'react';
import { PeriodStepper } from '../PeriodStepper';

export function YearStepper({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactNode {
  return (
    <PeriodStepper
      period={year}
      getAdjacentPeriod={(shownYear, direction) => shownYear + direction}
      formatTitle={String}
      onChange={onChange}
    />
  );
}
