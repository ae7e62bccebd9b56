import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache directory, and iOS moves the document directory at each app update.
// So a photo is kept in the document directory and found by its clock's id, never by a stored URI.
const getPhotoDirectory = (): Directory => new Directory(Paths.document, 'clock-photos');
const getPhotoFile = (clockId: string): File => new File(getPhotoDirectory(), `${clockId}.jpg`);

function deleteFile(file: File): void {
  if (file.exists) file.delete();
}

export async function saveClockPhoto(clockId: string, temporaryUri: string): Promise<void> {
  getPhotoDirectory().create({ idempotent: true });
  await new File(temporaryUri).move(getPhotoFile(clockId));
}

export async function findClockPhotoUri(clockId: string): Promise<string | undefined> {
  const file = getPhotoFile(clockId);
  return file.exists ? file.uri : undefined;
}

export async function deleteClockPhoto(clockId: string): Promise<void> {
  deleteFile(getPhotoFile(clockId));
}

export function deleteTemporaryPhoto(uri: string): void {
  deleteFile(new File(uri));
}
