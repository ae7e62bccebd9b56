import { skipToken } from '@reduxjs/toolkit/query';
import { formatAlertTitle } from '@shiftlark/domain/alerts/titles';
import type { RequestRecord } from '@shiftlark/domain/schemas/requests';
import { SECOND_MS } from '@shiftlark/domain/time/units';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGetRequestQuery } from '../../api/requests';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsAppInBackground } from '../../hooks/useIsAppInBackground';
import { useLanguage } from '../../hooks/useLanguage';
import type { AlertNotification } from '../../services/notifications/notification';
import { radii, sizes, spacing } from '../../theme/metrics';
import { shadows } from '../../theme/palettes';
import { createThemedStyles } from '../../theme/theme';
import { RejectDialog } from '../requests/RejectDialog';
import { useRequestSummary } from '../requests/request-format';
import { AlertDisc } from './AlertDisc';
import { BannerActions } from './BannerActions';

const VISIBLE_DURATION_MS = 5 * SECOND_MS;
const VISIBLE_DURATION_WITH_ACTIONS_MS = 12 * SECOND_MS;
/** Clears the header's buttons, so that Back stays reachable. */
const TOP_OFFSET = sizes.touchTarget + 2 * spacing.md;

function RequestSummary({ request }: { request: RequestRecord }): ReactNode {
  const summary = useRequestSummary(request);
  return (
    <AppText color="label" numberOfLines={3}>
      {summary}
    </AppText>
  );
}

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
  const { alert, isGroup, hasActions } = notification;
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  const { currentData: request } = useGetRequestQuery(hasActions ? alert.targetId : skipToken);
  const [isRejecting, setIsRejecting] = useState(false);
  const isTimerPaused = useIsAppInBackground() || isRejecting;
  const isRequestClosed = request !== undefined && request.status !== 'pending';
  const text = isGroup ? notification.text : formatAlertTitle(alert, language);
  useAnnouncement(text);

  const dismissBanner = useEffectEvent(onDismiss);
  useEffect(() => {
    if (isTimerPaused) return;
    const durationMs = hasActions ? VISIBLE_DURATION_WITH_ACTIONS_MS : VISIBLE_DURATION_MS;
    const timer = setTimeout(() => dismissBanner(), isRequestClosed ? 0 : durationMs);
    return () => clearTimeout(timer);
  }, [hasActions, isRequestClosed, isTimerPaused]);

  return (
    <View style={[styles.container, { top: top + TOP_OFFSET, left, right }]}>
      <View role="status" aria-label={t('alerts.notification')} style={styles.banner}>
        <Row gap="xs" style={styles.titleRow}>
          <Touchable onPress={onOpen} style={[layoutStyles.row, styles.content]}>
            <AlertDisc alert={alert} />
            <Column isFlexible>
              <AppText variant="row" numberOfLines={3}>
                {text}
              </AppText>
              {request && <RequestSummary request={request} />}
            </Column>
          </Touchable>
          <IconButton icon="close" label={t('alerts.dismiss')} onPress={onDismiss} />
        </Row>
        {request?.canDecide && (
          <BannerActions request={request} onReject={() => setIsRejecting(true)} />
        )}
      </View>
      {isRejecting && request && (
        <RejectDialog request={request} onClose={() => setIsRejecting(false)} />
      )}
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
