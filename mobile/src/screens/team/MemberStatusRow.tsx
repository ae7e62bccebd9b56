import {
  getDetailedState,
  isOverdue,
  type DetailedState,
} from '@shiftlark/domain/attendance/team-status';
import type { TeamStatusItem } from '@shiftlark/domain/schemas/team-status';
import type { EpochMs } from '@shiftlark/domain/time/units';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Column, layoutStyles, Row } from '../../components/layout/Stack';
import { Pill } from '../../components/Pill';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import { spacing } from '../../theme/metrics';
import type { ToneName } from '../../theme/palettes';
import { useTheme } from '../../theme/theme';
import { describeLastClock, describeState } from './status-text';

const TONE_BY_STATE: Record<DetailedState, ToneName> = {
  in: 'success',
  out: 'neutral',
  absent: 'info',
  not_yet_clocked: 'warning',
  day_off: 'neutral',
  due: 'warning',
  overdue: 'danger',
};

export const MemberStatusRow = memo(function MemberStatusRow({
  item,
  now,
}: {
  item: TeamStatusItem;
  now: EpochMs;
}): ReactNode {
  const { t } = useTranslation();
  const warningColor = useTheme().tones.warning.text;
  const { timezone } = useMembership().company;
  const { memberId, displayName, openInconsistencyCount: count } = item;
  const tone = item.hasJoined ? TONE_BY_STATE[getDetailedState(item)] : 'neutral';
  const stateLabel = t(`terms.memberStates.${item.state}`);
  const stateDetail = describeState(item, now, timezone);
  const lastClockText = item.lastClock && describeLastClock(item.lastClock, now);
  const countLabel = count > 0 && t('team.openInconsistencies', { count });

  return (
    <Card
      accessibleName={[displayName, stateLabel, stateDetail, lastClockText, countLabel]
        .filter(Boolean)
        .join(', ')}
      onPress={() => openScreen('MemberClocks', { memberId })}
      style={styles.card}
    >
      <Avatar name={displayName} size={40} tone={tone} />
      <Column isFlexible style={styles.lines}>
        <Row gap="sm">
          <AppText variant="row" numberOfLines={2} style={layoutStyles.flexible}>
            {displayName}
          </AppText>
          <Row style={styles.state}>
            <Pill label={stateLabel} tone={tone} />
          </Row>
        </Row>
        <Row gap="xs">
          <View style={styles.details}>
            {stateDetail ? (
              <AppText variant="caption" color={isOverdue(item) ? 'error' : 'label'}>
                {stateDetail}
              </AppText>
            ) : null}
            {lastClockText ? (
              <AppText variant="hint" color="muted">
                {lastClockText}
              </AppText>
            ) : null}
          </View>
          {count > 0 && (
            <>
              <Icon name="warning" size={14} color={warningColor} />
              <AppText variant="caption" style={{ color: warningColor }}>
                {count}
              </AppText>
            </>
          )}
        </Row>
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 72,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: { gap: 2 },
  details: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  state: { maxWidth: '55%' },
});
