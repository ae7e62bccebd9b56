import { listReceivableKinds } from '@shiftlark/domain/alerts/availability';
import {
  MAIL_DELAY_MINUTES,
  NOTIFICATION_CHANNELS,
  type NotificationChannel,
} from '@shiftlark/domain/alerts/preferences';
import type { NotificationPreferences } from '@shiftlark/domain/schemas/notification-preferences';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useChangeNotificationPreferenceMutation,
  useGetNotificationPreferencesQuery,
} from '../../api/alerts';
import { AppText } from '../../components/AppText';
import { PermissionBanner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { QueryBody } from '../../components/layout/QueryBody';
import { Screen } from '../../components/layout/Screen';
import { SwitchRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useIsAppInBackground } from '../../hooks/useIsAppInBackground';
import { useMembership } from '../../hooks/useMembership';
import { usePushGateway } from '../../hooks/usePushGateway';
import { showErrorToast } from '../../services/feedback';
import { isNotificationPermissionMissing } from '../../services/notifications/system';
import { APPEARANCE_BY_KIND } from './AlertDisc';

function PermissionNotice(): ReactNode {
  const { t } = useTranslation();
  const isInBackground = useIsAppInBackground();
  const [isMissing, setIsMissing] = useState(false);
  // Checked again on return from the system's settings.
  useEffect(() => {
    if (!isInBackground) void isNotificationPermissionMissing().then(setIsMissing);
  }, [isInBackground]);
  return isMissing && <PermissionBanner message={t('alerts.preferences.permissionMissing')} />;
}

export function NotificationPreferencesScreen(): ReactNode {
  const { t } = useTranslation();
  const { member, company } = useMembership();
  const gateway = usePushGateway();
  const query = useGetNotificationPreferencesQuery();
  const [changePreference] = useChangeNotificationPreferenceMutation();
  const kinds = listReceivableKinds(member, company);
  const descriptions = {
    push: t(
      gateway ? 'alerts.preferences.pushDescription' : 'alerts.preferences.bannerDescription',
    ),
    email: t('alerts.preferences.emailDescription', {
      email: member.email,
      minutes: MAIL_DELAY_MINUTES,
    }),
  };

  function renderChannel(
    channel: NotificationChannel,
    preferences: NotificationPreferences,
  ): ReactNode {
    const channelName = t(`alerts.preferences.channels.${channel}`);
    return (
      <Section key={channel} title={channelName}>
        <AppText color="muted">{descriptions[channel]}</AppText>
        {channel === 'push' && gateway && <PermissionNotice />}
        <RowGroup>
          {kinds.map((kind) => (
            <SwitchRow
              key={kind}
              {...APPEARANCE_BY_KIND[kind]}
              title={t(`alerts.preferences.kinds.${kind}`)}
              accessibleName={`${channelName}: ${t(`alerts.preferences.kinds.${kind}`)}`}
              value={preferences[kind][channel]}
              onChange={(isEnabled) =>
                changePreference({ kind, channel, isEnabled }).unwrap().catch(showErrorToast)
              }
            />
          ))}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen title={t('profile.notifications')} subtitle={t('profile.notificationsHint')}>
      <QueryBody query={query}>
        {(preferences) =>
          kinds.length === 0 ? (
            <EmptyState
              icon="notifications-off"
              title={t('alerts.preferences.emptyTitle')}
              hint={t('alerts.preferences.emptyHint')}
            />
          ) : (
            <>
              {NOTIFICATION_CHANNELS.map((channel) => renderChannel(channel, preferences))}
              <AppText variant="hint" color="muted" isCentered>
                {t('alerts.preferences.listNote')}
              </AppText>
            </>
          )
        }
      </QueryBody>
    </Screen>
  );
}
