import { formatTime } from '@shiftlark/domain/format';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { openScreen } from '../../navigation/navigate';
import type { ClockEntry } from '../../services/clocks/clock-entry';
import { radii, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Chevron } from '../Chevron';
import { IconWell } from '../IconWell';
import { Column, Row } from '../layout/Stack';
import { Touchable } from '../Touchable';
import { APPEARANCE_BY_CLOCK_TYPE, clockStyles } from './clock-appearance';
import { ClockPhoto, hasPhoto } from './ClockPhoto';
import { ClockPills } from './ClockPills';

function getHint(clock: ClockEntry, t: TFunction): string | undefined {
  if (clock.voidedAt)
    return `${t('clocks.voidedBy', { name: clock.voidedByName })}: ${clock.voidReason}`;
  if (clock.reason) return `${t('clocks.addedBy', { name: clock.createdByName })}: ${clock.reason}`;
  return clock.refusalMessage;
}

/** A clock in a `RowGroup`. It opens the clock's detail. */
export function ClockRow({ clock }: { clock: ClockEntry }): ReactNode {
  const { t } = useTranslation();
  const hint = getHint(clock, t);
  return (
    <Touchable onPress={() => openScreen('ClockDetail', { id: clock.id })}>
      <Row style={styles.row}>
        {hasPhoto(clock) ? (
          <ClockPhoto clock={clock} style={styles.thumbnail} />
        ) : (
          <IconWell
            {...APPEARANCE_BY_CLOCK_TYPE[clock.type]}
            tone={clock.voidedAt ? 'neutral' : undefined}
          />
        )}
        <Column gap="xs" isFlexible>
          <AppText variant="row" isTabular style={Boolean(clock.voidedAt) && clockStyles.voided}>
            {t(`clocks.clockAt.${clock.type}`, { time: formatTime(clock.at, clock.timezone) })}
          </AppText>
          {hint ? (
            <AppText variant="hint" color="muted" numberOfLines={2}>
              {hint}
            </AppText>
          ) : null}
          <ClockPills clocks={[clock]} />
        </Column>
        <Chevron />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  thumbnail: { width: 40, height: 40, borderRadius: radii.input },
});
