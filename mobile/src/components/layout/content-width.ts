import { createContext, useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes, spacing } from '../../theme/metrics';

export const ContentWidthContext = createContext(sizes.content);

/** The gutters and maximum width that align a screen's header, body and footer. */
export function useContentWidthStyle(): ViewStyle {
  const { left, right } = useSafeAreaInsets();
  return {
    alignSelf: 'center',
    width: '100%',
    maxWidth: useContext(ContentWidthContext),
    paddingLeft: Math.max(left, spacing.lg),
    paddingRight: Math.max(right, spacing.lg),
  };
}

/** The `contentContainerStyle` of a screen's scroll view or list. */
export function useScrollContentStyle(): ViewStyle {
  return {
    ...useContentWidthStyle(),
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
  };
}
