import type { Translation } from '@shiftlark/domain/messages/translation';
import type { files as source } from '../en/files';

export const files: Translation<typeof source> = {
  camera: 'Cámara',
  gallery: 'Galería',
  pdf: 'PDF',
  photoName: 'Foto',
  limits_one: 'Un JPEG, PNG o PDF de hasta 10 MB.',
  limits_other: 'Hasta {{count}} archivos: JPEG, PNG o PDF, de 10 MB cada uno.',
  cameraDenied: 'Shiftlark no tiene permiso para usar la cámara.',
  uploading: 'Subiendo {{name}}',
  remove: 'Quitar {{name}}',
  retry: 'Reintentar {{name}}',
  uploadFailed: 'Un archivo no se ha subido. Reinténtalo o quítalo.',
  imageUnavailable: 'No se ha podido cargar la imagen.',
  openFullSize: 'Abrir a tamaño completo',
  attached: 'Adjuntado',
  unreadable: 'No se ha podido leer ese archivo. Elige otro.',
  tooMany: 'Algunos archivos se han quedado fuera. El límite es {{maximum}}.',
};
