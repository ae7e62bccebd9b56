import type { ReactNode } from 'react';
import { radii, sizes } from '../theme/metrics';
import { createThemedStyles, useTheme } from '../theme/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface IconAction extends Action {
  icon: IconName;
  isDisabled?: boolean;
}

/** `label` is its accessible name. */
export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
  variant = 'plain',
}: IconAction & { variant?: 'plain' | 'sunken' | 'onGradient' }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon
        name={icon}
        size={22}
        color={variant === 'onGradient' ? colors.onGradient : colors.label}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
  },
  sunken: { backgroundColor: colors.sunken },
  onGradient: {
    backgroundColor: colors.gradientControl,
    borderWidth: 1,
    borderColor: colors.gradientBorder,
  },
}));
