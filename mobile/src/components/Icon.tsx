import Ionicons from '@expo/vector-icons/Ionicons';
import { memo, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

export type IconName = keyof typeof Ionicons.glyphMap;

export const ICON_FONT_ASSETS = Ionicons.font;

interface IconProps {
  name: IconName;
  color: string;
  size?: number;
}

/**
 * Decorative: the control or text beside it carries the accessible name. It is a plain glyph, because
 * the app loads the font once, whereas each `Ionicons` element checks and awaits it again.
 */
export const Icon = memo(function Icon({ name, color, size = 20 }: IconProps): ReactNode {
  // A name that is looked up by a value from a newer server can be undefined.
  const codePoint = Ionicons.glyphMap[name] ?? Ionicons.glyphMap.help;
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, { color, fontSize: size }]}>
      {String.fromCodePoint(Number(codePoint))}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});
