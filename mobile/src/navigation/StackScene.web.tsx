import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

/**
 * The stack hides the screens under a card with `display: none`, so Back has to lay one out again.
 * It leaves those under a transparent screen alone, and `StackScene` hides them with their layout kept.
 */
export const STACK_PRESENTATION = CSS.supports('content-visibility', 'hidden')
  ? 'transparentModal'
  : 'card';

export function StackScene({ children }: { children: ReactNode }): ReactNode {
  const isFocused = useIsFocused();
  return <View style={[styles.scene, !isFocused && styles.covered]}>{children}</View>;
}

const styles = StyleSheet.create({
  scene: { flex: 1, contain: 'strict' } as ViewStyle,
  covered: { contentVisibility: 'hidden' } as ViewStyle,
});
