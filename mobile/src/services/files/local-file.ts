/** A file on this device. In a browser, `uri` is a blob or data URL. */
export interface LocalFile {
  uri: string;
  name: string;
  mime: string;
}

export interface FileUpload {
  file: LocalFile;
  /** `fraction` runs from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface UploadOptions {
  headers: Record<string, string>;
  signal: AbortSignal;
}

export interface TextResponse {
  status: number;
  text: string;
}

export interface DownloadedFile {
  name: string;
  mime: string;
  bytes: Uint8Array<ArrayBuffer>;
}
