import { isModuleEnabled } from '@shiftlark/domain/access';
import type { Inconsistency, InconsistencyDetail } from '@shiftlark/domain/schemas/inconsistencies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/layout/Stack';
import { useMembership } from '../../hooks/useMembership';
import { openScreen } from '../../navigation/navigate';
import { MISSING_CLOCK_TYPE_BY_KIND } from './kinds';

export function ManagerActions({
  item,
  onArchive,
}: {
  item: Inconsistency;
  onArchive: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { memberId, memberName, date, kind } = item;
  const type = MISSING_CLOCK_TYPE_BY_KIND[kind];
  const buildLabelProps = (label: string): { label: string; accessibleName: string } => ({
    label,
    accessibleName: `${label}: ${memberName}, ${t(`terms.inconsistencyKinds.${kind}`)}`,
  });
  return (
    <Row gap="sm" isWrapping>
      <Button
        {...buildLabelProps(t('inconsistencies.archive.action'))}
        variant="neutral"
        size="small"
        icon="archive-outline"
        onPress={onArchive}
        style={styles.button}
      />
      {type ? (
        <Button
          {...buildLabelProps(t(`inconsistencies.addClock.${type}`))}
          size="small"
          icon="add"
          onPress={() => openScreen('AddClock', { memberId, date, type })}
          style={styles.button}
        />
      ) : null}
    </Row>
  );
}

/** What members can ask for about an open item of their own. */
export function EmployeeActions({ item }: { item: InconsistencyDetail }): ReactNode {
  const { t } = useTranslation();
  const { company } = useMembership();
  const { date, kind, findings, workDay } = item;
  if (kind === 'location_missing') return null;

  const type = MISSING_CLOCK_TYPE_BY_KIND[kind];
  const clock = workDay.events.find(
    ({ at, voidedAt }) => at === findings[0]?.clock?.at && !voidedAt,
  );
  const canReportAbsence = kind === 'no_show' && isModuleEnabled(company, 'requests');
  return (
    <Row gap="sm" isWrapping>
      {canReportAbsence && (
        <Button
          label={t('inconsistencies.reportAbsence')}
          size="small"
          icon="medkit"
          onPress={() => openScreen('NewRequest', { type: 'absence', date })}
          style={styles.button}
        />
      )}
      <Button
        label={t('clocks.askCorrection')}
        variant={type && !canReportAbsence ? 'filled' : 'neutral'}
        size="small"
        icon="create"
        onPress={() =>
          openScreen('NewCorrection', !type && clock ? { clockId: clock.id } : { type, date })
        }
        style={styles.button}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, maxWidth: '100%' } });
