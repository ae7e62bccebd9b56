import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import { useContentWidthStyle } from './content-width';
import { Column } from './Stack';

/** Controls that stay above a screen's scrolling body, also while it loads. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  const widthStyle = useContentWidthStyle();
  return (
    <Column gap="sm" style={[widthStyle, styles.toolbar]}>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingTop: spacing.md, paddingBottom: spacing.xs },
});
