import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import type { ToastType } from '../services/feedback';
import { radii, sizes, spacing } from '../theme/metrics';
import { shadows, TONES, type ToneName } from '../theme/palettes';
import { AppText } from './AppText';
import { ICON_BY_TONE } from './Banner';
import { Icon } from './Icon';
import { Row } from './layout/Stack';

const VISIBLE_DURATION_MS = 4500;

function renderToast(tone: ToneName, { text1, isVisible }: ToastConfigParams<unknown>): ReactNode {
  if (!isVisible) return null;
  // The dark tones stand out from the page in both schemes.
  const { fill, text } = TONES.dark[tone];
  return (
    <Row gap="sm" role="alert" style={[styles.toast, { backgroundColor: fill }]}>
      <Icon name={ICON_BY_TONE[tone]} color={text} />
      <AppText variant="row" color="onGradient" style={styles.message}>
        {text1}
      </AppText>
    </Row>
  );
}

const config: Record<ToastType, ToastConfig[string]> = {
  success: (params) => renderToast('success', params),
  error: (params) => renderToast('danger', params),
  info: (params) => renderToast('info', params),
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toast
      config={config}
      position="bottom"
      // The library avoids the keyboard on iOS only, and an edge-to-edge Android window never resizes.
      avoidKeyboard={false}
      bottomOffset={bottom + Math.max(keyboardHeight, sizes.tabBar) + spacing.xxl}
      visibilityTime={VISIBLE_DURATION_MS}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: sizes.dialog,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    boxShadow: shadows.floating,
    pointerEvents: 'none',
  },
  message: { flexShrink: 1 },
});
