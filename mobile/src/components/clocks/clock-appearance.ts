import type { ClockType } from '@shiftlark/domain/enums';
import { StyleSheet } from 'react-native';
import type { HueName } from '../../theme/hues';
import type { IconName } from '../Icon';

export const APPEARANCE_BY_CLOCK_TYPE: Record<ClockType, { icon: IconName; hue: HueName }> = {
  in: { icon: 'log-in', hue: 'positive' },
  out: { icon: 'log-out', hue: 'negative' },
};

export const clockStyles = StyleSheet.create({ voided: { textDecorationLine: 'line-through' } });
