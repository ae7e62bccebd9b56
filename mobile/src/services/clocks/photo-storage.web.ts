import { createStore, del, get, set } from 'idb-keyval';

const photoStore = createStore('shiftlark', 'clock-photos');
const objectUrlByClockId = new Map<string, string>();

export async function saveClockPhoto(clockId: string, temporaryUri: string): Promise<void> {
  const response = await fetch(temporaryUri);
  await set(clockId, await response.blob(), photoStore);
  deleteTemporaryPhoto(temporaryUri);
}

export async function findClockPhotoUri(clockId: string): Promise<string | undefined> {
  const blob = await get<Blob>(clockId, photoStore);
  if (!blob) return undefined;
  if (!objectUrlByClockId.has(clockId)) objectUrlByClockId.set(clockId, URL.createObjectURL(blob));
  return objectUrlByClockId.get(clockId);
}

export async function deleteClockPhoto(clockId: string): Promise<void> {
  await del(clockId, photoStore);
  const objectUrl = objectUrlByClockId.get(clockId);
  if (objectUrl) URL.revokeObjectURL(objectUrl);
  objectUrlByClockId.delete(clockId);
}

export function deleteTemporaryPhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
