import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import type { Action } from './Button';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Touchable } from './Touchable';

/** Three or four share a row, so their text scales less than the body's. */
const MAX_FONT_SCALE = 1.2;

/** An icon well over its label. It takes an equal share of its row. */
export function WellButton({ icon, label, onPress }: Action & { icon: IconName }): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.button}>
      <IconWell icon={icon} size={sizes.touchTarget} />
      <AppText variant="caption" color="label" isCentered maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', gap: 6, paddingVertical: spacing.sm },
});
