import { LinearGradient, type LinearGradientProps } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { fixedColors } from '../theme/palettes';

/** A diagonal gradient. With `hasCircles`, three faint circles spill off its edges. */
export function Gradient({
  hasCircles,
  children,
  ...gradientProps
}: LinearGradientProps & { hasCircles?: boolean }): ReactNode {
  return (
    <LinearGradient start={[0, 0]} end={[1, 1]} {...gradientProps}>
      {hasCircles && (
        <View style={[StyleSheet.absoluteFill, styles.clip]}>
          <View style={[styles.circle, styles.large]} />
          <View style={[styles.circle, styles.medium]} />
          <View style={[styles.circle, styles.small]} />
        </View>
      )}
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  clip: { overflow: 'hidden', pointerEvents: 'none' },
  circle: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: radii.full,
    backgroundColor: fixedColors.gradientCircle,
  },
  large: { width: 200, top: -80, right: -50 },
  medium: { width: 150, bottom: -70, left: -45 },
  small: { width: 84, top: 30, right: 104 },
});
