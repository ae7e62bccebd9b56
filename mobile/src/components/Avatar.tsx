import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii } from '../theme/metrics';
import { useTint, type TintProps } from '../theme/theme';
import type { TextVariant } from '../theme/typography';
import { AppText } from './AppText';

/** The first letters of the first and last words of `name`. */
function getInitials(name: string): string {
  const [first = '', ...others] = name.split(/\s+/).map(([letter]) => letter);
  return (first + (others.at(-1) ?? '')).toUpperCase();
}

function getTextVariant(size: number): TextVariant {
  if (size < 40) return 'caption';
  return size < 60 ? 'cardTitle' : 'title';
}

export function Avatar({
  name,
  size = 44,
  ...tintProps
}: TintProps & { name: string; size?: number }): ReactNode {
  const tint = useTint(tintProps);
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: tint.fill }]}
    >
      <AppText variant={getTextVariant(size)} allowFontScaling={false} style={{ color: tint.text }}>
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.button },
});
