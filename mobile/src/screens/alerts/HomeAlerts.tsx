import { formatAlertTitle } from '@shiftlark/domain/alerts/titles';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useListAlertsInfiniteQuery } from '../../api/alerts';
import { useBadgeCounts } from '../../api/account';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { usePagedItems } from '../../components/lists/PagedList';
import { Section } from '../../components/Section';
import { useLanguage } from '../../hooks/useLanguage';
import { openScreen } from '../../navigation/navigate';
import { AlertDisc } from './AlertDisc';
import { useAlertActions } from './useAlertActions';
import { useAlertHint } from './useAlertHint';

const MAX_ROW_COUNT = 2;

/** Home's section of the latest unread alerts. Renders nothing while there are none. */
export const HomeAlerts = memo(function HomeAlerts(): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const alerts = usePagedItems(useListAlertsInfiniteQuery({ unread: true, limit: MAX_ROW_COUNT }));
  const unreadCount = useBadgeCounts()?.unreadAlerts;
  const { openAlert } = useAlertActions();
  const formatHint = useAlertHint();

  if (!unreadCount || !alerts?.length) return null;
  return (
    <Section
      title={t('alerts.unreadCount', { count: unreadCount })}
      action={{ label: t('common.seeAll'), onPress: () => openScreen('Alerts') }}
    >
      <RowGroup>
        {alerts.map((alert) => (
          <ListRow
            key={alert.id}
            leading={<AlertDisc alert={alert} />}
            title={formatAlertTitle(alert, language)}
            hint={formatHint(alert)}
            onPress={() => openAlert(alert)}
          />
        ))}
      </RowGroup>
    </Section>
  );
});
