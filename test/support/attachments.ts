import { createSampleImage, createSamplePdf } from '@shiftlark/dev/sample-files';
import { getButton } from './actions';

/** Taps the button named `sourceName` and answers its file chooser with one file or several. */
export async function attachFile(page, sourceName, files) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, sourceName).click(),
  ]);
  await fileChooser.setFiles(files);
}

export async function createPdfFile(name) {
  return { name, mimeType: 'application/pdf', buffer: await createSamplePdf() };
}

export async function createPhotoFile(name) {
  return { name, mimeType: 'image/jpeg', buffer: await createSampleImage() };
}
