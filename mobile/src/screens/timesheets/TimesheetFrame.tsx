import type { TimesheetFilter, TimesheetSummary } from '@shiftlark/domain/schemas/timesheets';
import { sumTotals } from '@shiftlark/domain/timesheets/totals';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, type ScreenProps } from '../../components/layout/Screen';
import { ExportSheet } from './ExportSheet';
import { useFigures } from './useFigures';

interface TimesheetFrameProps extends Pick<ScreenProps, 'title' | 'isWide' | 'children'> {
  filter: TimesheetFilter;
  /** The member or team that `filter` selects. */
  subjectName: string;
  /** Undefined while loading. */
  summary: Pick<TimesheetSummary, 'totals' | 'warningCount'> | undefined;
}

/** A screen with the period's hours and its export in the header. */
export function TimesheetFrame({
  filter,
  subjectName,
  summary,
  children,
  ...screenProps
}: TimesheetFrameProps): ReactNode {
  const { t } = useTranslation();
  const [isExportOpen, setIsExportOpen] = useState(false);
  const figures = useFigures(summary?.totals ?? sumTotals([])).filter(
    ({ key }) => key === 'worked' || key === 'difference',
  );
  return (
    <Screen
      {...screenProps}
      subtitle={subjectName}
      stats={figures.map(({ label, value }) => ({ label, value: summary && value }))}
      actions={[
        {
          icon: 'share-outline',
          label: t('timesheets.export.title'),
          isDisabled: !summary,
          onPress: () => setIsExportOpen(true),
        },
      ]}
    >
      {children}
      {isExportOpen && summary && (
        <ExportSheet
          filter={filter}
          subjectName={subjectName}
          warningCount={summary.warningCount}
          onClose={() => setIsExportOpen(false)}
        />
      )}
    </Screen>
  );
}
