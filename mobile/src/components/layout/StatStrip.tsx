import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../../theme/metrics';
import { fixedColors } from '../../theme/palettes';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/** Three or four figures share the width, so their text scales less than the body's. */
const MAX_FONT_SCALE = 1.2;

export interface Stat {
  label: string;
  /** Undefined while loading. */
  value: string | number | undefined;
  onPress?: () => void;
  /** For a figure that filters the list below it. */
  isSelected?: boolean;
}

function StatCell({ label, value, onPress, isSelected }: Stat): ReactNode {
  const content = (
    <>
      <AppText
        variant="stat"
        color="onGradient"
        isTabular
        isCentered
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {value ?? '–'}
      </AppText>
      <AppText
        variant="tiny"
        color="onGradient"
        isCentered
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </>
  );
  if (!onPress)
    return (
      <View accessible style={styles.cell}>
        {content}
      </View>
    );
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.cell, isSelected && styles.selected]}
    >
      {content}
    </Touchable>
  );
}

export function StatStrip({ stats }: { stats: Stat[] }): ReactNode {
  return (
    <View style={styles.strip}>
      {stats.map((stat, index) => (
        <View key={stat.label} style={styles.column}>
          {index > 0 && <View style={styles.divider} />}
          <StatCell {...stat} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: fixedColors.gradientStrip,
  },
  column: { flexGrow: 1, flexShrink: 1, minWidth: '20%', flexDirection: 'row' },
  divider: { width: 1, marginVertical: spacing.md, backgroundColor: fixedColors.gradientBorder },
  cell: {
    flexGrow: 1,
    flexShrink: 1,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    marginHorizontal: 2,
    borderRadius: radii.input,
  },
  selected: { backgroundColor: fixedColors.gradientControl },
});
