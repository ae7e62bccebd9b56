import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radii } from '../theme/metrics';
import { createThemedStyles, useTint, type TintProps } from '../theme/theme';

/** `fraction` is clamped to the range 0 to 1. `label` is the accessible name. */
export function ProgressBar({
  fraction,
  label,
  ...tintProps
}: TintProps & { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const tint = useTint(tintProps);
  const percent = Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.track, { width: `${percent}%`, backgroundColor: tint.text }]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: { height: 8, borderRadius: radii.full, backgroundColor: colors.border },
}));
