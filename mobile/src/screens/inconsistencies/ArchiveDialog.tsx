import { splitIntoChunks } from '@shiftlark/domain/collections';
import { MAX_PAGE_SIZE } from '@shiftlark/domain/limits';
import { archiveSchema, type Inconsistency } from '@shiftlark/domain/schemas/inconsistencies';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArchiveInconsistenciesMutation } from '../../api/inconsistencies';
import { PresetTextField } from '../../components/forms/PresetTextField';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { FormDialog } from '../../components/overlays/FormDialog';
import { showHapticToast } from '../../services/feedback';
import { MISSING_CLOCK_TYPE_BY_KIND } from './kinds';

interface ArchiveDialogProps {
  items: readonly Inconsistency[];
  onArchived?: () => void;
  onClose: () => void;
}

export function ArchiveDialog({ items, onArchived, onClose }: ArchiveDialogProps): ReactNode {
  const { t } = useTranslation();
  const [archiveInconsistencies] = useArchiveInconsistenciesMutation();
  const form = useSchemaForm(archiveSchema, { note: '' });
  const count = items.length;
  const hasMissingClock = items.some(({ kind }) => MISSING_CLOCK_TYPE_BY_KIND[kind]);

  async function archiveItems({ note }: { note: string }): Promise<void> {
    const chunks = splitIntoChunks(
      items.map(({ id }) => id),
      MAX_PAGE_SIZE,
    );
    await Promise.all(chunks.map((ids) => archiveInconsistencies({ ids, note }).unwrap()));
    showHapticToast(t('inconsistencies.archive.done', { count }));
    onArchived?.();
  }

  return (
    <FormDialog
      icon="archive"
      title={t('inconsistencies.archive.title', { count })}
      message={t(`inconsistencies.archive.${hasMissingClock ? 'missingClockMessage' : 'message'}`)}
      confirmLabel={t('inconsistencies.archive.action')}
      form={form}
      onSubmit={archiveItems}
      onClose={onClose}
    >
      <PresetTextField
        form={form}
        name="note"
        label={t('inconsistencies.archive.note')}
        placeholder={t('inconsistencies.archive.notePlaceholder')}
        presets={[t('inconsistencies.archive.agreed'), t('inconsistencies.archive.discussed')]}
      />
    </FormDialog>
  );
}
