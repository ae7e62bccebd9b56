import { isModuleEnabled } from '@shiftlark/domain/access';
import type { ClockState } from '@shiftlark/domain/attendance/clock-state';
import type { ClockType } from '@shiftlark/domain/enums';
import { formatDuration, formatTime } from '@shiftlark/domain/format';
import type { TFunction } from 'i18next';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { APPEARANCE_BY_CLOCK_TYPE } from '../../components/clocks/clock-appearance';
import { Icon } from '../../components/Icon';
import { IconWell } from '../../components/IconWell';
import { Column, Row } from '../../components/layout/Stack';
import { useMembership } from '../../hooks/useMembership';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { radii, spacing } from '../../theme/metrics';
import { useTint } from '../../theme/theme';
import { ShiftLine } from './ShiftLine';

const SECONDS_PER_MINUTE = 60;

function ClockBox({ type, clock }: { type: ClockType; clock: ClockEntry | undefined }): ReactNode {
  const { t } = useTranslation();
  const appearance = APPEARANCE_BY_CLOCK_TYPE[type];
  const tint = useTint(clock ? appearance : { tone: 'neutral' });
  return (
    <Row accessible isFlexible style={[styles.box, { backgroundColor: tint.fill }]}>
      <Icon
        name={clock?.syncState ? 'cloud-upload-outline' : appearance.icon}
        size={22}
        color={tint.text}
      />
      <Column isFlexible>
        <AppText variant="hint" color="mutedOnFill">
          {t(`terms.clockTypes.${type}`)}
        </AppText>
        <AppText
          variant="cardTitle"
          color={clock ? 'strong' : 'mutedOnFill'}
          isTabular
          numberOfLines={1}
          adjustsFontSizeToFit
        >
          {clock ? formatTime(clock.at, clock.timezone) : '--:--'}
        </AppText>
      </Column>
    </Row>
  );
}

function describeState({ openClock, lastOut }: ClockState<ClockEntry>, t: TFunction): string {
  const clock = openClock ?? lastOut;
  if (!clock) return t('home.notClockedIn');
  return t(`home.since.${clock.type}`, { time: formatTime(clock.at, clock.timezone) });
}

function describeTotal({ openClock, workedSeconds }: ClockState<ClockEntry>, t: TFunction): string {
  if (workedSeconds < SECONDS_PER_MINUTE) return t(openClock ? 'home.justStarted' : 'home.noHours');
  const duration = formatDuration(workedSeconds);
  return openClock ? t('home.workedSoFar', { duration }) : t('clocks.worked', { duration });
}

/** The top of the clock card. Until `isKnown`, it holds its layout and claims no state. */
export const ClockStatus = memo(function ClockStatus({
  state,
  isKnown,
}: {
  state: ClockState<ClockEntry>;
  isKnown: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  return (
    <>
      <Row>
        <IconWell
          icon={state.openClock ? 'time' : 'time-outline'}
          tone={state.openClock ? 'success' : 'neutral'}
          size={48}
        />
        <Column isFlexible>
          <AppText role="heading" variant="headline">
            {isKnown ? describeState(state, t) : t('terms.modules.clock')}
          </AppText>
          <AppText color="muted">{isKnown ? describeTotal(state, t) : t('home.notLoaded')}</AppText>
        </Column>
      </Row>
      {isModuleEnabled(company, 'schedule') && (
        <Column aria-hidden={!isKnown} style={!isKnown && styles.hidden}>
          <ShiftLine shift={state.shift} />
        </Column>
      )}
      <Row>
        <ClockBox type="in" clock={state.firstIn} />
        <ClockBox type="out" clock={state.lastOut} />
      </Row>
    </>
  );
});

const styles = StyleSheet.create({
  box: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm, borderRadius: radii.input },
  hidden: { opacity: 0 },
});
