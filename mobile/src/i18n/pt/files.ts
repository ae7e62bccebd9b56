import type { Translation } from '@shiftlark/domain/messages/translation';
import type { files as source } from '../en/files';

export const files: Translation<typeof source> = {
  camera: 'Câmara',
  gallery: 'Galeria',
  pdf: 'PDF',
  photoName: 'Foto',
  limits_one: 'Um JPEG, PNG ou PDF, até 10 MB.',
  limits_other: 'Até {{count}} ficheiros: JPEG, PNG ou PDF, 10 MB cada.',
  cameraDenied: 'O Shiftlark não tem permissão para usar a câmara.',
  uploading: 'A enviar {{name}}',
  remove: 'Remover {{name}}',
  retry: 'Reenviar {{name}}',
  uploadFailed: 'Um ficheiro não foi enviado. Reenvie-o ou remova-o.',
  imageUnavailable: 'Não foi possível carregar a imagem.',
  openFullSize: 'Abrir em tamanho real',
  attached: 'Anexado',
  unreadable: 'Não foi possível ler esse ficheiro. Escolha outro.',
  tooMany: 'Alguns ficheiros ficaram de fora. O limite é {{maximum}}.',
};
