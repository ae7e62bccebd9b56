import { listEnabledRequestTypes } from '@shiftlark/domain/access';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { WellButton } from '../../components/WellButton';
import { useMembership } from '../../hooks/useMembership';
import { useToday } from '../../hooks/useNow';
import { openScreen } from '../../navigation/navigate';
import { spacing } from '../../theme/metrics';
import { HueContext } from '../../theme/theme';
import { ICON_BY_REQUEST_TYPE } from './request-format';

const QUICK_REQUEST_TYPES = ['absence', 'justification', 'vacation', 'expense'] as const;

/** Home's shortcuts to the most common requests, for the modules that are on. */
export const QuickRequests = memo(function QuickRequests(): ReactNode {
  const { t } = useTranslation();
  const enabledTypes = listEnabledRequestTypes(useMembership().company);
  const sickDayParams = { date: useToday(), reason: t('requests.home.sickReason') };
  const types = QUICK_REQUEST_TYPES.filter((type) => enabledTypes.includes(type));
  if (types.length === 0) return null;
  return (
    <HueContext value="requests">
      <Card style={styles.card}>
        {types.map((type) => (
          <WellButton
            key={type}
            icon={ICON_BY_REQUEST_TYPE[type]}
            label={t(`requests.home.quickActions.${type}`)}
            onPress={() =>
              openScreen('NewRequest', { type, ...(type === 'absence' && sickDayParams) })
            }
          />
        ))}
      </Card>
    </HueContext>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
