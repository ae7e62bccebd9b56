import { formatNumber } from '@shiftlark/domain/format';
import type { VacationTotals } from '@shiftlark/domain/schemas/vacation-balance';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconWell } from '../../../components/IconWell';
import { Column, layoutStyles, Row } from '../../../components/layout/Stack';
import { useLanguage } from '../../../hooks/useLanguage';
import { radii } from '../../../theme/metrics';
import { useHue, useTheme } from '../../../theme/theme';

const BAR_HEIGHT = 12;

export function describeLeftDays({ leftDays }: VacationTotals, t: TFunction): string {
  return t(leftDays < 0 ? 'leave.balance.over' : 'leave.balance.left', {
    count: Math.abs(leftDays),
  });
}

/** What is left of a year's vacation, and where the rest went. */
export function BalanceCard({ totals }: { totals: VacationTotals }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const isOverdrawn = totals.leftDays < 0;
  const parts = [
    { name: 'takenDays', backgroundColor: useHue('requests').text },
    { name: 'bookedDays', backgroundColor: useHue('reports').text },
    { name: 'pendingDays', backgroundColor: useHue('inconsistencies').text },
    { name: 'leftDays', backgroundColor: useTheme().colors.border },
  ] as const;

  return (
    <Card>
      <Row>
        <IconWell icon="airplane" size={56} tone={isOverdrawn ? 'danger' : undefined} />
        <Column isFlexible>
          <AppText variant="display" color={isOverdrawn ? 'error' : 'strong'}>
            {describeLeftDays(totals, t)}
          </AppText>
          <AppText color="muted">
            {t('leave.balance.total', { count: totals.allowanceDays + totals.adjustmentDays })}
          </AppText>
        </Column>
      </Row>
      <View aria-hidden style={styles.bar}>
        {parts
          .filter(({ name }) => totals[name] > 0)
          .map(({ name, backgroundColor }) => (
            <View key={name} style={{ flexGrow: totals[name], backgroundColor }} />
          ))}
      </View>
      {parts.map(({ name, backgroundColor }) => (
        <Row key={name} accessible>
          <View style={[styles.swatch, { backgroundColor }]} />
          <AppText color="label" style={layoutStyles.flexible}>
            {t(`leave.balance.${name}`)}
          </AppText>
          <AppText variant="cardTitle" isTabular>
            {formatNumber(totals[name], language)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    gap: 2,
    height: BAR_HEIGHT,
    borderRadius: radii.full,
    overflow: 'hidden',
  },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: radii.full },
});
