import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radii, sizes, spacing } from '../theme/metrics';
import { useHue, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps extends Action {
  icon?: IconName;
  isSelected: boolean;
  /** A `button` chip opens a sheet, and shows a chevron. */
  role: 'radio' | 'checkbox' | 'button';
}

export function Chip({ label, icon, isSelected, role, onPress }: ChipProps): ReactNode {
  const { colors } = useTheme();
  const hue = useHue();
  const color = isSelected ? hue.text : colors.label;
  const surface = isSelected
    ? { backgroundColor: hue.fill, borderColor: hue.text }
    : { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      style={[styles.chip, surface]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <AppText variant="row" numberOfLines={1} style={[styles.label, { color }]}>
        {label}
      </AppText>
      {role === 'button' && <Icon name="chevron-down" size={16} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderRadius: radii.full,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
});
