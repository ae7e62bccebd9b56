import { Directory, File, Paths, UploadType } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { DownloadedFile, FileUpload, TextResponse, UploadOptions } from './local-file';

const getDownloadDirectory = (): Directory => new Directory(Paths.cache, 'downloads');

export async function getFileSize(uri: string): Promise<number> {
  return new File(uri).size;
}

export async function postFile(
  url: string,
  { file, onProgress }: FileUpload,
  options: UploadOptions,
): Promise<TextResponse> {
  const { status, body } = await new File(file.uri).upload(url, {
    ...options,
    uploadType: UploadType.MULTIPART,
    fieldName: 'file',
    mimeType: file.mime,
    // A background session on iOS waits for a network instead of failing.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
  return { status, text: body };
}

/** Opens the share sheet. The copy stays, because the receiving app may read it later. */
export async function deliverFile({ name, mime, bytes }: DownloadedFile): Promise<void> {
  const file = new File(getDownloadDirectory(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: mime });
}

export function deleteDeliveredFiles(): void {
  const directory = getDownloadDirectory();
  if (directory.exists) directory.delete();
}
