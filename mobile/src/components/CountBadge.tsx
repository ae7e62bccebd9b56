import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../theme/metrics';
import { fixedColors } from '../theme/palettes';
import { AppText } from './AppText';

const MAX_SHOWN_COUNT = 9;

/** Renders nothing for zero. The control that it sits on names the count for screen readers. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, style]}>
      <AppText variant="tiny" color="onGradient" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: fixedColors.badge,
  },
});
