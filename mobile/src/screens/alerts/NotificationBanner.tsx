import { SECOND_MS } from '@shiftlark/domain/time/units';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { layoutStyles, Row } from '../../components/layout/Stack';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsAppInBackground } from '../../hooks/useIsAppInBackground';
import type { AlertNotification } from '../../services/notifications/notification';
import { radii, sizes, spacing } from '../../theme/metrics';
import { shadows } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/theme';
import { AlertDisc } from './AlertDisc';
import { BannerActions } from './BannerActions';

const VISIBLE_DURATION_MS = 5 * SECOND_MS;
const VISIBLE_DURATION_WITH_ACTIONS_MS = 12 * SECOND_MS;
/** Clears the header's buttons, so that Back stays reachable. */
const TOP_OFFSET = spacing.md + sizes.touchTarget + spacing.sm;

interface NotificationBannerProps {
  notification: AlertNotification;
  onOpen: () => void;
  onDismiss: () => void;
}

export function NotificationBanner({
  notification,
  onOpen,
  onDismiss,
}: NotificationBannerProps): ReactNode {
  const { alert, text, hasActions } = notification;
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const [isRejecting, setIsRejecting] = useState(false);
  const isTimerPaused = useIsAppInBackground() || isRejecting;
  useAnnouncement(text);

  const handleTimeout = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isTimerPaused) return;
    const durationMs = hasActions ? VISIBLE_DURATION_WITH_ACTIONS_MS : VISIBLE_DURATION_MS;
    const timer = setTimeout(() => handleTimeout(), durationMs);
    return () => clearTimeout(timer);
  }, [hasActions, isTimerPaused, text]);

  return (
    <View style={[styles.container, { top: top + TOP_OFFSET, left, right }]}>
      <View role="status" aria-label={t('alerts.notification')} style={styles.banner}>
        <Row gap="xs" style={styles.titleRow}>
          <Touchable onPress={onOpen} style={[layoutStyles.row, styles.content]}>
            <AlertDisc alert={alert} />
            <AppText variant="row" numberOfLines={3} style={layoutStyles.flexible}>
              {text}
            </AppText>
          </Touchable>
          <IconButton icon="close" label={t('alerts.dismiss')} onPress={onDismiss} />
        </Row>
        {hasActions && (
          <BannerActions
            requestId={alert.targetId}
            isRejecting={isRejecting}
            onRejectingChange={setIsRejecting}
            onRequestClosed={onDismiss}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, scheme }) => ({
  container: {
    position: 'absolute',
    alignItems: 'flex-end',
    paddingHorizontal: spacing.sm,
    pointerEvents: 'box-none',
  },
  banner: {
    width: '100%',
    maxWidth: sizes.dialog,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: scheme === 'dark' ? colors.inputBorder : colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  titleRow: { paddingRight: spacing.xs },
  content: { flex: 1, gap: spacing.md, padding: spacing.md, paddingRight: 0 },
}));
