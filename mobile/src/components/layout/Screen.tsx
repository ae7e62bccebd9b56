import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/theme';
import { ContentWidthContext, useContentWidthStyle } from './content-width';
import { DocumentTitle } from './DocumentTitle';
import { Header, HeaderSkeleton, type HeaderProps } from './Header';
import { Column } from './Stack';

export interface ScreenProps extends HeaderProps {
  /** A `ScrollBody`, a `QueryBody` or a list. */
  children: ReactNode;
  /** Pinned below the body and above the keyboard. */
  footer?: ReactNode;
  /** Lets a grid use more of a wide window. */
  isWide?: boolean;
}

function Footer({
  children,
  bottomInset,
}: {
  children: ReactNode;
  bottomInset: number;
}): ReactNode {
  const styles = useStyles();
  const widthStyle = useContentWidthStyle();
  return (
    <View style={[styles.footer, { paddingBottom: Math.max(bottomInset, spacing.md) }]}>
      <Column gap="sm" style={widthStyle}>
        {children}
      </Column>
    </View>
  );
}

export function Screen({ children, footer, isWide, ...headerProps }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // On a tab, the tab bar already clears the home indicator.
  const bottomInset = useNavigation().getState()?.type === 'tab' ? 0 : insets.bottom;

  return (
    <ContentWidthContext value={isWide ? sizes.wideContent : sizes.content}>
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        {Platform.OS === 'web' && <DocumentTitle title={headerProps.title} />}
        <Header {...headerProps} />
        <View
          style={[
            styles.screen,
            !headerProps.stats && styles.roundedPage,
            !footer && { paddingBottom: bottomInset },
          ]}
        >
          {children}
        </View>
        {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </ContentWidthContext>
  );
}

/** The outline of a `Screen`, which is drawn while the screen renders for the first time. */
export function ScreenSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <>
      <HeaderSkeleton />
      <View aria-busy style={[styles.screen, styles.roundedPage]} />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  roundedPage: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    overflow: 'hidden',
  },
  footer: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
}));
