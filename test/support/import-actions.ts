import { attachFile } from './attachments';

/** Picks a CSV file of `lines`, with the MIME type that Windows gives one. */
export async function pickCsvFile(page, lines) {
  await attachFile(page, 'Choose a file', {
    name: 'november.csv',
    mimeType: 'application/vnd.ms-excel',
    buffer: Buffer.from(lines.join('\r\n')),
  });
}
