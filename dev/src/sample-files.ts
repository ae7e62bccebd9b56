import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';

export async function createSampleImage(format: 'jpeg' | 'png' = 'jpeg'): Promise<Buffer> {
  return sharp({ create: { width: 480, height: 640, channels: 3, background: '#94a3b8' } })
    .toFormat(format)
    .toBuffer();
}

export async function createSamplePdf(text = 'Receipt'): Promise<Buffer> {
  const document = new PDFDocument({ size: 'A5' });
  document.text(text).end();
  return buffer(document);
}
