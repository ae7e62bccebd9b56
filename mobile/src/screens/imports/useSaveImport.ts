import type { ImportStage } from '@shiftlark/domain/imports/fields';
import { useState } from 'react';
import { useSaveImportMutation, type FullImportReport, type ImportInput } from '../../api/imports';
import { socket } from '../../services/socket';

/** The progress at the start of each of the server's stages. The upload fills the range before them. */
const FRACTION_BY_STAGE: Record<ImportStage, number> = { reading: 0.4, checking: 0.6, saving: 0.8 };

interface ImportProgress {
  stage: ImportStage | 'uploading';
  fraction: number;
}

interface ImportSaver {
  /** Resolves to undefined if the import failed. */
  saveImport: (input: ImportInput) => Promise<FullImportReport | undefined>;
  /** Undefined unless a save is running. */
  progress: ImportProgress | undefined;
  error: unknown;
  clearError: () => void;
}

export function useSaveImport(): ImportSaver {
  const [sendImport, { isLoading, error, reset }] = useSaveImportMutation();
  const [uploadFraction, setUploadFraction] = useState(0);
  const [stage, setStage] = useState<ImportStage>();

  async function saveImport(input: ImportInput): Promise<FullImportReport | undefined> {
    const handleStages = (stages: ImportStage[]): void => setStage(stages.at(-1));
    setUploadFraction(0);
    setStage(undefined);
    socket.on('importStage', handleStages);
    const { data } = await sendImport({
      ...input,
      upload: { ...input.upload, onProgress: setUploadFraction },
    });
    socket.off('importStage', handleStages);
    return data;
  }

  const progress: ImportProgress = stage
    ? { stage, fraction: FRACTION_BY_STAGE[stage] }
    : { stage: 'uploading', fraction: uploadFraction * FRACTION_BY_STAGE.reading };
  return { saveImport, progress: isLoading ? progress : undefined, error, clearError: reset };
}
