import type { ReactNode } from 'react';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles, useHue, useTheme } from '../../theme/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../layout/Stack';
import type { Option } from '../option';
import { Touchable } from '../Touchable';

const MARK_ICONS = {
  radio: { on: 'checkmark-circle', off: 'ellipse-outline' },
  checkbox: { on: 'checkbox', off: 'square-outline' },
} as const;

interface OptionRowProps extends Omit<Option, 'value'> {
  role?: keyof typeof MARK_ICONS;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({
  label,
  hint,
  icon,
  role = 'radio',
  isSelected,
  onPress,
}: OptionRowProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const hue = useHue();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.row, isSelected && { backgroundColor: hue.fill, borderColor: hue.text }]}
    >
      {icon && <Icon name={icon} color={hue.text} />}
      <Column isFlexible>
        <AppText variant="row">{label}</AppText>
        {hint ? (
          <AppText variant="hint" color="mutedOnFill">
            {hint}
          </AppText>
        ) : null}
      </Column>
      <Icon
        name={MARK_ICONS[role][isSelected ? 'on' : 'off']}
        size={22}
        color={isSelected ? hue.text : colors.inputBorder}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.input,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.page,
  },
}));
