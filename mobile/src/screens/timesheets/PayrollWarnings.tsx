import { formatDateRange } from '@shiftlark/domain/format';
import type { TimesheetWarning } from '@shiftlark/domain/schemas/timesheets';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/Section';
import { useIsWideWindow } from '../../hooks/useIsWideWindow';
import { useLanguage } from '../../hooks/useLanguage';
import { useCanOpenScreen } from '../../navigation/available-screens';
import { openScreen } from '../../navigation/navigate';

const INITIAL_ROW_COUNTS = { narrow: 3, wide: 6 };
const ROW_COUNT_STEP = 20;

const SCREEN_BY_TARGET_TYPE = {
  inconsistency: 'InconsistencyDetail',
  clock: 'ClockDetail',
  request: 'RequestDetail',
} as const;

const ICON_BY_KIND: Record<TimesheetWarning['kind'], IconName> = {
  missing_out: 'log-out',
  missing_in: 'log-in',
  marked_clock: 'flag',
  pending_correction: 'create',
  pending_leave: 'airplane',
};

function getWarningTitle(
  { kind, marks = [], requestType = 'other' }: TimesheetWarning,
  t: TFunction,
): string {
  if (kind === 'missing_out' || kind === 'missing_in') return t(`terms.inconsistencyKinds.${kind}`);
  if (kind === 'marked_clock')
    return marks.map((mark) => t(`terms.clockMarks.${mark}`)).join(' · ');
  return t('timesheets.warnings.undecided', { type: t(`terms.requestTypes.${requestType}`) });
}

function WarningRow({
  warning,
  hasMemberName,
}: {
  warning: TimesheetWarning;
  hasMemberName?: boolean;
}): ReactNode {
  const { t } = useTranslation();
  const canOpenScreen = useCanOpenScreen();
  const { kind, memberName, date, endDate = date, targetType, targetId } = warning;
  const dates = formatDateRange({ from: date, to: endDate }, useLanguage());
  const screenName = SCREEN_BY_TARGET_TYPE[targetType];
  return (
    <ListRow
      tone="warning"
      icon={ICON_BY_KIND[kind]}
      title={getWarningTitle(warning, t)}
      hint={hasMemberName ? `${memberName} · ${dates}` : dates}
      onPress={
        canOpenScreen(screenName) ? () => openScreen(screenName, { id: targetId }) : undefined
      }
    />
  );
}

interface PayrollWarningsProps {
  warnings: TimesheetWarning[];
  /** More than `warnings` has when the server sent only the oldest. */
  warningCount: number;
  hasMemberNames?: boolean;
}

/** What can still change the period's payroll, each row opening its fix. Renders nothing without any. */
export function PayrollWarnings({
  warnings,
  warningCount,
  hasMemberNames,
}: PayrollWarningsProps): ReactNode {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(
    INITIAL_ROW_COUNTS[useIsWideWindow() ? 'wide' : 'narrow'],
  );
  const hasHiddenRows = warnings.length > rowCount;
  if (warningCount === 0) return null;
  return (
    <Section title={t('timesheets.warnings.title', { count: warningCount })}>
      <RowGroup>
        {warnings.slice(0, rowCount).map((warning) => (
          <WarningRow
            key={warning.kind + warning.targetId}
            warning={warning}
            hasMemberName={hasMemberNames}
          />
        ))}
        {hasHiddenRows && (
          <Button
            variant="text"
            size="small"
            label={t('common.showMore')}
            onPress={() => setRowCount(rowCount + ROW_COUNT_STEP)}
          />
        )}
      </RowGroup>
      {!hasHiddenRows && warningCount > warnings.length && (
        <Banner tone="neutral" message={t('timesheets.warnings.truncated')} />
      )}
    </Section>
  );
}
