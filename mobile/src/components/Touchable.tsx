import type { ReactNode } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every tappable element: it has a role and shows that it is pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  ...pressableProps
}: TouchableProps): ReactNode {
  return (
    <Pressable
      // iOS has no trait for a tab, so VoiceOver would read one as plain text.
      role={Platform.OS === 'ios' && role === 'tab' ? 'button' : role}
      style={({ pressed }) => [
        styles.control,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  // A browser would otherwise place a text caret in the label at each tap.
  control: { userSelect: 'none' } as ViewStyle,
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.6 },
});
