import type { PayrollExportQuery, TimesheetFilter } from '@shiftlark/domain/schemas/timesheets';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDownloadFileMutation } from '../../api/files';
import { AppText } from '../../components/AppText';
import { Banner, ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { Column } from '../../components/layout/Stack';
import { OptionRow } from '../../components/overlays/OptionRow';
import { Sheet } from '../../components/overlays/Sheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useLanguage } from '../../hooks/useLanguage';
import { formatPeriod } from './PeriodBar';

const FORMATS = [
  { value: 'xlsx', icon: 'grid-outline' },
  { value: 'csv', icon: 'list-outline' },
  { value: 'pdf', icon: 'print-outline' },
] as const;

interface ExportSheetProps {
  filter: TimesheetFilter;
  /** The member or team that `filter` selects. */
  subjectName: string;
  warningCount: number;
  onClose: () => void;
}

export function ExportSheet({
  filter,
  subjectName,
  warningCount,
  onClose,
}: ExportSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const [format, setFormat] = useState<(typeof FORMATS)[number]['value']>('xlsx');
  const [by, setBy] = useState<PayrollExportQuery['by']>('person');
  const [downloadFile, { isLoading, error }] = useDownloadFileMutation();

  async function exportFile(): Promise<void> {
    const result = await downloadFile(
      format === 'pdf'
        ? { path: '/exports/working-time', query: filter }
        : { path: '/exports/payroll', query: { ...filter, format, by } },
    );
    if (!result.error) onClose();
  }

  return (
    <Sheet
      title={t('timesheets.export.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} onRetry={exportFile} />
          <Button
            icon="share-outline"
            label={t(
              warningCount > 0 ? 'timesheets.export.submitAnyway' : 'timesheets.export.title',
            )}
            isBusy={isLoading}
            onPress={exportFile}
          />
        </>
      }
    >
      <ScrollBody>
        <AppText
          variant="row"
          color="label"
        >{`${subjectName} · ${formatPeriod(filter, language)}`}</AppText>
        {warningCount > 0 && (
          <Banner
            tone="warning"
            message={t('timesheets.export.warning', { count: warningCount })}
          />
        )}
        <Column gap="sm" role="radiogroup" aria-label={t('timesheets.export.format')}>
          {FORMATS.map(({ value, icon }) => (
            <OptionRow
              key={value}
              icon={icon}
              label={t(`timesheets.export.${value}.label`)}
              hint={t(`timesheets.export.${value}.hint`)}
              isSelected={value === format}
              onPress={() => setFormat(value)}
            />
          ))}
        </Column>
        {format !== 'pdf' && (
          <SegmentedControl
            options={[
              { value: 'person', label: t('timesheets.export.perPerson') },
              { value: 'day', label: t('timesheets.export.perDay') },
            ]}
            value={by}
            onChange={setBy}
          />
        )}
      </ScrollBody>
    </Sheet>
  );
}
