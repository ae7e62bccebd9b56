import { BYTES_PER_MB, MAX_FILE_BYTES } from '@shiftlark/domain/limits';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useUploadFileMutation } from '../../api/files';
import { i18n } from '../../i18n/i18n';
import { toFailure, type Failure } from '../../services/failure';
import { showToast } from '../../services/feedback';
import type { LocalFile } from '../../services/files/local-file';
import { getFileSize } from '../../services/files/transfer';

/** It is uploading until it has a `path` or a `failure`. */
export interface Attachment {
  id: string;
  file: LocalFile;
  /** From 0 to 1. */
  progress: number;
  path?: string;
  failure?: Failure;
}

interface AttachmentList {
  attachments: Attachment[];
  /** Takes the picker's promise, so that `waitForUploads` also covers a photo's conversion. */
  addFiles: (pickedFiles: Promise<LocalFile[]>) => void;
  retryUpload: (attachment: Attachment) => void;
  removeAttachment: (attachment: Attachment) => void;
  /** Resolves, once no file is uploading, to whether every file has a `path`. */
  waitForUploads: () => Promise<boolean>;
}

function isUploading({ path, failure }: Attachment): boolean {
  return !path && !failure;
}

async function assertSizeAllowed(file: LocalFile): Promise<void> {
  if ((await getFileSize(file.uri)) <= MAX_FILE_BYTES) return;
  const message = i18n.t('errors.file_too_large', { maximum: MAX_FILE_BYTES / BYTES_PER_MB });
  throw { code: 'file_too_large', status: 413, message } satisfies Failure;
}

/**
 * Uploads each file as soon as it is added. Until a file has a path, `onPathsChange` gets its `id`,
 * which makes the form dirty and which the server would refuse.
 */
export function useAttachments(
  maxCount: number,
  onPathsChange: (paths: string[]) => void,
): AttachmentList {
  const [uploadFile] = useUploadFileMutation();
  const [attachments, setAttachments] = useState<Attachment[]>([]);
  // Uploads finish between renders, so they read the list from a ref.
  const attachmentsRef = useRef(attachments);
  const openPickerCountRef = useRef(0);
  const onIdleRef = useRef<() => void>(undefined);

  function notifyIfIdle(): void {
    const isBusy = openPickerCountRef.current > 0 || attachmentsRef.current.some(isUploading);
    if (!isBusy) onIdleRef.current?.();
  }

  function replaceAttachments(newAttachments: Attachment[]): void {
    attachmentsRef.current = newAttachments;
    setAttachments(newAttachments);
    onPathsChange(newAttachments.map(({ id, path }) => path ?? id));
    notifyIfIdle();
  }

  function updateAttachment(id: string, changes: Partial<Attachment>): void {
    replaceAttachments(
      attachmentsRef.current.map((item) => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  async function uploadAttachment({ id, file }: Attachment): Promise<void> {
    try {
      await assertSizeAllowed(file);
      const onProgress = (progress: number): void => updateAttachment(id, { progress });
      const { path } = await uploadFile({ file, onProgress }).unwrap();
      updateAttachment(id, { path });
    } catch (error) {
      updateAttachment(id, { failure: toFailure(error) });
    }
  }

  async function addFiles(pickedFiles: Promise<LocalFile[]>): Promise<void> {
    openPickerCountRef.current += 1;
    const files = await pickedFiles;
    openPickerCountRef.current -= 1;

    const freeCount = maxCount - attachmentsRef.current.length;
    if (files.length > freeCount)
      showToast(i18n.t('files.tooMany', { maximum: maxCount }), 'error');
    const addedAttachments = files
      .slice(0, freeCount)
      .map((file) => ({ id: randomUUID(), file, progress: 0 }));
    replaceAttachments([...attachmentsRef.current, ...addedAttachments]);
    await Promise.all(addedAttachments.map(uploadAttachment));
  }

  function retryUpload(attachment: Attachment): void {
    updateAttachment(attachment.id, { progress: 0, failure: undefined });
    void uploadAttachment(attachment);
  }

  function removeAttachment({ id }: Attachment): void {
    replaceAttachments(attachmentsRef.current.filter((item) => item.id !== id));
  }

  async function waitForUploads(): Promise<boolean> {
    await new Promise<void>((resolve) => {
      onIdleRef.current = resolve;
      notifyIfIdle();
    });
    return attachmentsRef.current.every(({ path }) => path);
  }

  return { attachments, addFiles, retryUpload, removeAttachment, waitForUploads };
}
