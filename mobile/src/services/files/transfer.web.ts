import type { DownloadedFile, FileUpload, TextResponse, UploadOptions } from './local-file';

const deliveredUrls: string[] = [];

async function readBlob(uri: string): Promise<Blob> {
  const response = await fetch(uri);
  return response.blob();
}

export async function getFileSize(uri: string): Promise<number> {
  const blob = await readBlob(uri);
  return blob.size;
}

/** Uses XMLHttpRequest because `fetch` reports no upload progress. */
export async function postFile(
  url: string,
  { file, onProgress }: FileUpload,
  { headers, signal }: UploadOptions,
): Promise<TextResponse> {
  const form = new FormData();
  form.append('file', await readBlob(file.uri), file.name);

  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('POST', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, text: request.responseText });
    request.onerror = reject;
    request.onabort = reject;
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

/** Starts a browser download. */
export async function deliverFile({ name, mime, bytes }: DownloadedFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([bytes], { type: mime }));
  link.download = name;
  link.click();
  deliveredUrls.push(link.href);
}

export function deleteDeliveredFiles(): void {
  for (const url of deliveredUrls.splice(0)) URL.revokeObjectURL(url);
}
