import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import markImage from '../../assets/mark.png';
import { fixedColors } from '../theme/palettes';

/** Translucent by default, for use on a gradient. */
export function BrandMark({
  size,
  color = fixedColors.gradientControl,
}: {
  size: number;
  color?: string;
}): ReactNode {
  return (
    <View
      aria-hidden
      style={[
        styles.frame,
        {
          width: size,
          height: size,
          padding: size * 0.12,
          borderRadius: size * 0.3,
          backgroundColor: color,
        },
      ]}
    >
      <Image source={markImage} style={styles.image} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, borderColor: fixedColors.gradientBorder },
  image: { flex: 1 },
});
