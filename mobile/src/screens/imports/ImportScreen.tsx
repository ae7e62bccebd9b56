import { useState, type ReactNode } from 'react';
import type { FullImportReport } from '../../api/imports';
import type { ScreenComponentProps } from '../../navigation/screen-definition';
import { showErrorToast } from '../../services/feedback';
import type { LocalFile } from '../../services/files/local-file';
import { pickDocuments } from '../../services/files/pickers';
import { FileStep } from './FileStep';
import { PreviewStep } from './PreviewStep';
import { ResultStep } from './ResultStep';

/** Android and Windows label a CSV file in several ways. The server reads the type from the bytes. */
const SPREADSHEET_MIME_TYPES = [
  'text/csv',
  'text/x-csv',
  'text/comma-separated-values',
  'text/tab-separated-values',
  'text/plain',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
  'application/octet-stream',
];

export function ImportScreen({ route }: ScreenComponentProps<'Import'>): ReactNode {
  // The param can come from a typed address.
  const kind = route.params.kind === 'shifts' ? 'shifts' : 'people';
  const [file, setFile] = useState<LocalFile>();
  const [savedReport, setSavedReport] = useState<FullImportReport>();

  async function pickFile(): Promise<void> {
    try {
      const [pickedFile] = await pickDocuments(SPREADSHEET_MIME_TYPES, 1);
      if (pickedFile) setFile(pickedFile);
    } catch (error) {
      showErrorToast(error);
    }
  }

  if (!file) return <FileStep kind={kind} onPickFile={pickFile} />;
  if (savedReport)
    return <ResultStep kind={kind} fileName={file.name} counts={savedReport.counts} />;
  return (
    <PreviewStep
      key={file.uri}
      kind={kind}
      file={file}
      onPickFile={pickFile}
      onSaved={setSavedReport}
    />
  );
}
