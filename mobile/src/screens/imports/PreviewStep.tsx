import type { ImportKind } from '@shiftlark/domain/imports/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  usePreviewImportQuery,
  type FullImportReport,
  type ImportOptions,
} from '../../api/imports';
import { ErrorBanner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Screen } from '../../components/layout/Screen';
import { ScrollBody } from '../../components/layout/ScrollBody';
import { ProgressBar } from '../../components/ProgressBar';
import { Skeleton } from '../../components/Skeleton';
import type { LocalFile } from '../../services/files/local-file';
import { FileStep } from './FileStep';
import { PreviewReport } from './PreviewReport';
import { useImportStats } from './useImportStats';
import { useSaveImport } from './useSaveImport';

interface PreviewStepProps {
  kind: ImportKind;
  file: LocalFile;
  onPickFile: () => void;
  onSaved: (report: FullImportReport) => void;
}

export function PreviewStep({ kind, file, onPickFile, onSaved }: PreviewStepProps): ReactNode {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ImportOptions>({});
  const input = { kind, options, upload: { file } };
  const preview = usePreviewImportQuery(input, {
    refetchOnFocus: false,
    refetchOnReconnect: false,
  });
  const { saveImport, progress, error: saveError, clearError } = useSaveImport();

  // The previous report stays on screen while the file is checked with new options.
  const report = preview.data;
  const areRowsCounted = report?.questions.every(({ type }) => type === 'manager');
  const stats = useImportStats(areRowsCounted ? report?.counts : undefined);
  const writeCount = report ? report.counts.added + report.counts.changed : 0;

  function changeOptions(newOptions: ImportOptions): void {
    if (progress) return;
    clearError();
    setOptions(newOptions);
  }

  async function handleSave(): Promise<void> {
    const savedReport = await saveImport(input);
    if (savedReport) onSaved(savedReport);
    // The company can have changed since the preview.
    else void preview.refetch();
  }

  function renderAction(): ReactNode {
    if (progress) {
      const label = t(`imports.stages.${progress.stage}`);
      return (
        <>
          <ProgressBar fraction={progress.fraction} label={label} />
          <Button isBusy label={label} onPress={handleSave} />
        </>
      );
    }
    if (preview.isFetching)
      return <Button isBusy label={t('imports.stages.checking')} onPress={handleSave} />;
    if (preview.isSuccess && report?.canSave && writeCount > 0)
      return (
        <Button
          icon="checkmark"
          label={t(`imports.${kind}.save`, { count: writeCount })}
          onPress={handleSave}
        />
      );
    return (
      <Button
        variant="tinted"
        icon="document-outline"
        label={t('imports.chooseAnother')}
        onPress={onPickFile}
      />
    );
  }

  const errorBanner = <ErrorBanner error={preview.error} onRetry={preview.refetch} />;
  if (!report && preview.isError)
    return <FileStep kind={kind} onPickFile={onPickFile} banner={errorBanner} />;
  return (
    <Screen
      title={t(`imports.${kind}.title`)}
      subtitle={file.name}
      stats={stats}
      actions={[
        {
          icon: 'folder-open-outline',
          label: t('imports.chooseFile'),
          isDisabled: Boolean(progress),
          onPress: onPickFile,
        },
      ]}
      footer={
        <>
          {preview.error ? errorBanner : <ErrorBanner error={saveError} />}
          {renderAction()}
        </>
      }
    >
      <ScrollBody>
        {report ? (
          <PreviewReport kind={kind} report={report} options={options} onChange={changeOptions} />
        ) : (
          <Skeleton />
        )}
      </ScrollBody>
    </Screen>
  );
}
