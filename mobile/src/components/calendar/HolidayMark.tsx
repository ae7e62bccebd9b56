import type { ReactNode } from 'react';
import { Icon } from '../Icon';
import { useTint } from '../../theme/theme';
import { DAY_MARKS } from './day-marks';

/** The flag beside a holiday's date. */
export function HolidayMark(): ReactNode {
  const tint = useTint(DAY_MARKS.holiday);
  return <Icon name={DAY_MARKS.holiday.icon} size={11} color={tint.text} />;
}
