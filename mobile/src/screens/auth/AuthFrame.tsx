import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Card } from '../../components/Card';
import { Gradient } from '../../components/Gradient';
import { FormScrollView } from '../../components/layout/FormScrollView';
import { Column, layoutStyles } from '../../components/layout/Stack';
import { SIGN_IN_GRADIENT } from '../../theme/hues';
import { radii, sizes, spacing } from '../../theme/metrics';

/** The gradient, mark and card around the screens that come before a membership. */
export function AuthFrame({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Gradient
      role="main"
      hasCircles
      colors={SIGN_IN_GRADIENT}
      locations={[0, 0.6, 1]}
      style={layoutStyles.flexible}
    >
      <KeyboardAvoidingView behavior="padding" style={layoutStyles.flexible}>
        <FormScrollView
          contentContainerStyle={[
            styles.content,
            { paddingTop: top + spacing.xxl, paddingBottom: bottom + spacing.xxl },
          ]}
        >
          <Column gap="sm" style={styles.brand}>
            <BrandMark size={76} />
            <AppText variant="display" color="onGradient">
              {t('common.appName')}
            </AppText>
            <AppText color="onGradient" isCentered>
              {t('auth.tagline')}
            </AppText>
          </Column>
          <Card style={styles.card}>{children}</Card>
        </FormScrollView>
      </KeyboardAvoidingView>
    </Gradient>
  );
}

export function AuthHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <Column gap="xs">
      <AppText role="heading" variant="title" isCentered>
        {title}
      </AppText>
      <AppText color="muted" isCentered>
        {hint}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxl,
    paddingHorizontal: spacing.lg,
  },
  brand: { alignItems: 'center' },
  card: {
    width: '100%',
    maxWidth: sizes.dialog,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: radii.sheet,
  },
});
