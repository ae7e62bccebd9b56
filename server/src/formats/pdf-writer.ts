import { createRequire } from 'node:module';
import { Readable } from 'node:stream';
import type { Language } from '@shiftlark/domain/enums';
import PDFDocument from 'pdfkit';

export type Pdf = PDFKit.PDFDocument;

/** A4, in points. */
export const PAGE = { width: 595, height: 842, left: 40, top: 40, bottom: 794, contentWidth: 515 };

export const COLORS = {
  text: '#1e293b',
  muted: '#556378',
  accent: '#0e7490',
  accentFill: '#ecfeff',
  fill: '#f1f5f9',
  border: '#dbe2ea',
};

const { resolve: resolveModule } = createRequire(import.meta.url);
/** Embedded, because the standard PDF fonts lack letters such as "ł", "ș" and Cyrillic. */
const FONT_PATHS = {
  regular: resolveModule('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf'),
  bold: resolveModule('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
};

export interface TextStyle {
  size: number;
  weight?: keyof typeof FONT_PATHS;
  color?: string;
}

export function applyTextStyle(
  pdf: Pdf,
  { size, weight = 'regular', color = COLORS.text }: TextStyle,
): Pdf {
  return pdf.font(weight, size).fillColor(color);
}

/** Starts a new page unless `height` fits below the cursor. Returns whether it did. */
export function reserveHeight(pdf: Pdf, height: number): boolean {
  if (pdf.y + height <= PAGE.bottom) return false;
  pdf.addPage();
  return true;
}

/** A part of a document that starts on a new page and has its own page numbers. */
export interface PdfSection {
  drawContent(pdf: Pdf): Promise<void>;
  footerText: string;
  formatPageNumber(page: number, pageCount: number): string;
}

interface PdfMetadata {
  title: string;
  language: Language;
}

const FOOTER = { y: PAGE.bottom + 12, height: 10, pageNumberWidth: 90 };

function drawFooters(pdf: Pdf, section: PdfSection): void {
  const { start, count } = pdf.bufferedPageRange();
  const { y, height, pageNumberWidth } = FOOTER;
  const textWidth = PAGE.contentWidth - pageNumberWidth;
  for (let index = 0; index < count; index++) {
    pdf.switchToPage(start + index);
    // With a `height`, text below the bottom margin does not start a new page.
    applyTextStyle(pdf, { size: 7, color: COLORS.muted })
      .text(section.footerText, PAGE.left, y, { width: textWidth, height, ellipsis: true })
      .text(section.formatPageNumber(index + 1, count), PAGE.left + textWidth, y, {
        width: pageNumberWidth,
        height,
        align: 'right',
      });
  }
}

async function* generatePdf(
  sections: AsyncIterable<PdfSection>,
  { title, language }: PdfMetadata,
): AsyncGenerator<Buffer | string> {
  const pdf = new PDFDocument({
    size: [PAGE.width, PAGE.height],
    margins: {
      top: PAGE.top,
      bottom: PAGE.height - PAGE.bottom,
      left: PAGE.left,
      right: PAGE.left,
    },
    autoFirstPage: false,
    bufferPages: true,
    lang: language,
    info: { Title: title, Creator: 'Shiftlark' },
  });
  for (const [weight, path] of Object.entries(FONT_PATHS)) pdf.registerFont(weight, path);

  for await (const section of sections) {
    await section.drawContent(pdf.addPage());
    drawFooters(pdf, section);
    pdf.flushPages();
    yield pdf.read();
  }
  pdf.end();
  yield* pdf;
}

/** Holds one section at a time. If a section fails, the stream is destroyed, never ended. */
export function writePdf(sections: AsyncIterable<PdfSection>, metadata: PdfMetadata): Readable {
  return Readable.from(generatePdf(sections, metadata), { objectMode: false });
}
