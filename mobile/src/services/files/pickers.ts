import { getDocumentAsync } from 'expo-document-picker';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { i18n } from '../../i18n/i18n';
import { convertToJpeg } from './images';
import type { LocalFile } from './local-file';

/** Large enough to keep the small print of a receipt legible. */
const ATTACHMENT_JPEG = { maxDimension: 2400, quality: 0.8 };

async function convertPickedPhotos({ assets }: ImagePickerResult): Promise<LocalFile[]> {
  const files: LocalFile[] = [];
  // One at a time: each decoded photo takes tens of megabytes.
  for (const asset of assets ?? []) {
    const baseName = asset.fileName?.replace(/\.\w+$/, '') ?? i18n.t('files.photoName');
    files.push({
      uri: await convertToJpeg(asset, ATTACHMENT_JPEG),
      name: `${baseName}.jpg`,
      mime: 'image/jpeg',
    });
  }
  return files;
}

// Each picker resolves to an empty array when the user cancels.

export async function takePhoto(): Promise<LocalFile[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? convertPickedPhotos(await launchCameraAsync()) : 'denied';
}

export async function pickPhotos(maxCount: number): Promise<LocalFile[]> {
  const result = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
  });
  return convertPickedPhotos(result);
}

export async function pickDocuments(mimeTypes: string[], maxCount: number): Promise<LocalFile[]> {
  const { assets } = await getDocumentAsync({
    type: mimeTypes,
    multiple: maxCount > 1,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name, mimeType }) => ({
    uri,
    name,
    mime: mimeType || 'application/octet-stream',
  }));
}
