import { MAX_ATTACHMENT_COUNT } from '@shiftlark/domain/limits';
import { useEffect, useState, type ReactNode } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FieldFrame } from '../forms/FieldFrame';
import { useField, type FieldProps } from '../forms/useField';
import { AttachmentRow } from './AttachmentRow';
import { FileSourceBox } from './FileSourceBox';
import { useAttachments } from './useAttachments';

/**
 * Holds an array of uploaded paths. With a `maxCount` of 1 it holds one path, or its default value
 * while no file is chosen. Submitting waits for the uploads, and stops if one of them has failed.
 */
export function AttachmentsField<Values extends FieldValues, Output>({
  form,
  name,
  maxCount = MAX_ATTACHMENT_COUNT,
  ...labelProps
}: FieldProps<Values, Output> & { maxCount?: number }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, error } = useField({ form, name });
  const [defaultValue] = useState(value);
  const { attachments, addFiles, retryUpload, removeAttachment, waitForUploads } = useAttachments(
    maxCount,
    (paths) => {
      form.clearErrors(name);
      onChange(maxCount === 1 ? (paths[0] ?? defaultValue) : paths);
    },
  );

  useEffect(() => {
    async function checkUploads(): Promise<boolean> {
      const isComplete = await waitForUploads();
      if (!isComplete) form.setError(name, { message: t('files.uploadFailed') });
      return isComplete;
    }
    form.submitGuards.add(checkUploads);
    return () => {
      form.submitGuards.delete(checkUploads);
    };
  });

  return (
    <FieldFrame hint={t('files.limits', { count: maxCount })} {...labelProps} error={error}>
      {attachments.map((attachment) => (
        <AttachmentRow
          key={attachment.id}
          attachment={attachment}
          onRetry={() => retryUpload(attachment)}
          onRemove={() => removeAttachment(attachment)}
        />
      ))}
      {attachments.length < maxCount && (
        <FileSourceBox maxCount={maxCount - attachments.length} onPick={addFiles} />
      )}
    </FieldFrame>
  );
}
