import { dateSchema } from '@shiftlark/domain/schemas/common';
import type { DateRange } from '@shiftlark/domain/time/units';
import { useMemo } from 'react';
import { useParam } from './useParam';

/** The route params `from` and `to`. The range is undefined unless both are valid and in order. */
export function useRangeParams(): [
  range: DateRange | undefined,
  setRange: (range: DateRange | undefined) => void,
] {
  const [from, setFrom] = useParam('from', dateSchema);
  const [to, setTo] = useParam('to', dateSchema);
  const range = useMemo(() => (from && to && from <= to ? { from, to } : undefined), [from, to]);

  function setRange(newRange: DateRange | undefined): void {
    setFrom(newRange?.from);
    setTo(newRange?.to);
  }

  return [range, setRange];
}
