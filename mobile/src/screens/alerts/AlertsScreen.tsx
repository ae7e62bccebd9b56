import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useBadgeCounts } from '../../api/account';
import { useListAlertsInfiniteQuery } from '../../api/alerts';
import { Screen } from '../../components/layout/Screen';
import { PagedList } from '../../components/lists/PagedList';
import { SegmentedControl } from '../../components/SegmentedControl';
import { TimezoneNote } from '../../components/TimezoneNote';
import { openScreen } from '../../navigation/navigate';
import { useParam } from '../../navigation/useParam';
import { AlertRow } from './AlertRow';
import { useAlertActions } from './useAlertActions';
import { useAlertHint } from './useAlertHint';

const filterSchema = z.enum(['all', 'unread']);

export function AlertsScreen(): ReactNode {
  const { t } = useTranslation();
  const [filter = 'all', setFilter] = useParam('filter', filterSchema);
  const query = useListAlertsInfiniteQuery({ unread: filter === 'unread' });
  const unreadCount = useBadgeCounts()?.unreadAlerts ?? 0;
  const actions = useAlertActions();
  const formatHint = useAlertHint();

  return (
    <Screen
      title={t('navigation.destinations.Alerts')}
      subtitle={unreadCount > 0 ? t('alerts.unreadCount', { count: unreadCount }) : undefined}
      actions={[
        {
          icon: 'checkmark-done',
          label: t('alerts.markAllRead'),
          isDisabled: unreadCount === 0,
          onPress: () => actions.markRead(),
        },
        {
          icon: 'options-outline',
          label: t('alerts.preferences.open'),
          onPress: () => openScreen('NotificationPreferences'),
        },
      ]}
    >
      <PagedList
        query={query}
        header={
          <>
            <SegmentedControl
              options={[
                { value: 'all', label: t('alerts.filters.all') },
                { value: 'unread', label: t('alerts.filters.unread') },
              ]}
              value={filter}
              onChange={setFilter}
            />
            <TimezoneNote />
          </>
        }
        empty={{
          icon: filter === 'all' ? 'notifications' : 'checkmark-done',
          title: t(`alerts.empty.${filter}.title`),
          hint: t(`alerts.empty.${filter}.hint`),
        }}
        renderItem={(alert) => (
          <AlertRow alert={alert} hint={formatHint(alert)} actions={actions} />
        )}
      />
    </Screen>
  );
}
