import { isOvernight } from '@shiftlark/domain/attendance/shift-times';
import type { Shift } from '@shiftlark/domain/schemas/shift';
import type { IconName } from '../../components/Icon';
import type { HueName } from '../../theme/hues';

const NOON = '12:00';
const MIDNIGHT = '00:00';

/** Tells morning, afternoon and night shifts apart. */
export function getShiftAppearance(shift: Shift): { hue: HueName; icon: IconName } {
  if (isOvernight(shift) && shift.end !== MIDNIGHT) return { hue: 'brand', icon: 'moon' };
  if (shift.start >= NOON) return { hue: 'documents', icon: 'partly-sunny' };
  return { hue: 'schedule', icon: 'sunny' };
}
