import type { ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createThemedStyles } from '../theme/theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './layout/Screen';

function CrashMessage({ resetErrorBoundary }: FallbackProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View role="alert" style={styles.page}>
      <EmptyState icon="alert-circle" title={t('common.crashTitle')} hint={t('common.crashHint')} />
      <Button icon="refresh" label={t('common.retry')} onPress={resetErrorBoundary} />
    </View>
  );
}

function CrashScreen(props: FallbackProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <CrashMessage {...props} />
    </Screen>
  );
}

interface CrashBoundaryProps {
  /** Keeps the header, with its back button, above the message. */
  isScreen?: boolean;
  children: ReactNode;
}

/** Shows a message and Retry in place of `children` that failed to render. */
export function CrashBoundary({ isScreen, children }: CrashBoundaryProps): ReactNode {
  return (
    <ErrorBoundary FallbackComponent={isScreen ? CrashScreen : CrashMessage}>
      {children}
    </ErrorBoundary>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.page },
}));
