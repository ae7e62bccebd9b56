import type { ReactNode } from 'react';
import { PeriodStepper } from '../PeriodStepper';

export function YearStepper({
  year,
  onChange,
}: {
  year: number;
  onChange: (year: number) => void;
}): ReactNode {
  return <PeriodStepper title={String(year)} onStep={(direction) => onChange(year + direction)} />;
}
