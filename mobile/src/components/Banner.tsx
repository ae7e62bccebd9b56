import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { openAppSettings } from '../services/device';
import { getFailureMessage, isRetryable, toFailure } from '../services/failure';
import { radii, sizes, spacing } from '../theme/metrics';
import type { ToneName } from '../theme/palettes';
import { useTheme } from '../theme/theme';
import { AppText } from './AppText';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Row } from './layout/Stack';
import { Touchable } from './Touchable';

export const ICON_BY_TONE: Record<ToneName, IconName> = {
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface BannerProps {
  tone: ToneName;
  message: string;
  icon?: IconName;
  action?: Action;
}

/** A `danger` banner is announced to screen readers. */
export function Banner({
  tone,
  message,
  icon = ICON_BY_TONE[tone],
  action,
}: BannerProps): ReactNode {
  const { fill, text } = useTheme().tones[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? message : undefined);

  return (
    <Row gap="sm" style={[styles.banner, { backgroundColor: fill }]}>
      <Icon name={icon} color={text} />
      <Row isWrapping isFlexible style={styles.content}>
        <AppText role={isAlert ? 'alert' : undefined} style={[styles.message, { color: text }]}>
          {message}
        </AppText>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <AppText variant="row" isCentered style={[styles.actionLabel, { color: text }]}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Row>
    </Row>
  );
}

/** Renders nothing without an `error`. Offers Retry where trying again can help. */
export function ErrorBanner({
  error,
  onRetry,
}: {
  error: unknown;
  onRetry?: () => void;
}): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  const failure = toFailure(error);
  const action =
    onRetry && isRetryable(failure) ? { label: t('common.retry'), onPress: onRetry } : undefined;
  return <Banner tone="danger" message={getFailureMessage(failure)} action={action} />;
}

/** For a denied permission: `message` and the way to the settings that grant it. */
export function PermissionBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  if (!openAppSettings)
    return <Banner tone="danger" message={`${message} ${t('common.browserPermissionHint')}`} />;
  return (
    <Banner
      tone="danger"
      message={message}
      action={{ label: t('common.openSettings'), onPress: openAppSettings }}
    />
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: spacing.md, borderRadius: radii.input },
  content: { justifyContent: 'flex-end', rowGap: 0, paddingVertical: spacing.md },
  // An action that would leave the message less than its basis wraps below it.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 180 },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.sm,
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
