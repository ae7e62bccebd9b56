import { getButton } from './actions';

/** Picks a CSV file of `lines`, with the MIME type that Windows gives one. */
export async function pickCsvFile(page, lines) {
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose a file').click(),
  ]);
  await fileChooser.setFiles({
    name: 'november.csv',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
