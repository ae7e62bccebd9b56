import type { ClockType, InconsistencyKind } from '@shiftlark/domain/enums';
import type { Inconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import type { IconName } from '../../components/Icon';
import type { ToneName } from '../../theme/palettes';

export const ICON_BY_KIND: Record<InconsistencyKind, IconName> = {
  missing_out: 'log-out',
  missing_in: 'log-in',
  late_in: 'alarm',
  early_out: 'walk',
  no_show: 'person-remove',
  location_missing: 'location',
};

/** The type of the clock that fixes a kind, for the kinds that lack one. */
export const MISSING_CLOCK_TYPE_BY_KIND: Partial<Record<InconsistencyKind, ClockType>> = {
  missing_out: 'out',
  missing_in: 'in',
  no_show: 'in',
};

export function getInconsistencyTone({ kind, status }: Inconsistency): ToneName {
  if (status === 'archived') return 'neutral';
  return kind === 'no_show' ? 'danger' : 'warning';
}
