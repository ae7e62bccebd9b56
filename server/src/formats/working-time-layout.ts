import type { Language } from '@shiftlark/domain/enums';
import { translate } from '../i18n/translate';
import { drawTable, type PdfColumn, type PdfRow } from './pdf-table';
import {
  applyTextStyle,
  COLORS,
  PAGE,
  reserveHeight,
  type Pdf,
  type PdfSection,
} from './pdf-writer';

/** One member's record, as the text to print. */
export interface WorkingTimeRecord {
  companyName: string;
  memberName: string;
  memberDetails: string;
  period: string;
  timezones: string;
  issuedAt: string;
  figures: { label: string; value: string }[];
  /** The cells follow `DAY_COLUMNS`. */
  dayRows: PdfRow[];
  /** The cells follow `CHANGE_COLUMNS`. */
  changeRows: PdfRow[];
}

const DAY_COLUMNS = [
  { key: 'day', width: 66 },
  { key: 'start', width: 54 },
  { key: 'end', width: 56 },
  { key: 'breaks', width: 100 },
  { key: 'scheduled', width: 52, isRightAligned: true },
  { key: 'worked', width: 54, isRightAligned: true },
  { key: 'difference', width: 52, isRightAligned: true },
  { key: 'notes', width: 81 },
] as const;

const CHANGE_COLUMNS = [
  { key: 'clock', width: 120 },
  { key: 'change', width: 58 },
  { key: 'changedBy', width: 92 },
  { key: 'changedAt', width: 88 },
  { key: 'reason', width: 157 },
] as const;

const PERIOD_WIDTH = 170;
const FIGURES_HEIGHT = 38;
const SIGNATURE = { spaceAbove: 36, labelHeight: 14, gap: 40 };
/** A heading, a table header and a row of two lines. */
const MIN_CHANGES_HEIGHT = 62;

function translateColumns(
  columns: typeof DAY_COLUMNS | typeof CHANGE_COLUMNS,
  language: Language,
): PdfColumn[] {
  return columns.map(({ key, ...layout }) => ({
    ...layout,
    heading: translate(language, `timesheets.record.${key}`),
  }));
}

function drawHeading(pdf: Pdf, record: WorkingTimeRecord, language: Language): void {
  const nameBox = { width: PAGE.contentWidth - PERIOD_WIDTH };
  const periodBox = { width: PERIOD_WIDTH, align: 'right' } as const;
  const title = translate(language, 'timesheets.record.title');

  applyTextStyle(pdf, { size: 9, weight: 'bold' });
  pdf.text(record.companyName, PAGE.left + nameBox.width, PAGE.top, periodBox).moveDown(0.4);
  applyTextStyle(pdf, { size: 11, weight: 'bold' }).text(record.period, periodBox).moveDown(0.2);
  applyTextStyle(pdf, { size: 8, color: COLORS.muted }).text(record.timezones, periodBox);
  const periodBottom = pdf.y;

  applyTextStyle(pdf, { size: 9, weight: 'bold', color: COLORS.accent });
  pdf.text(title, PAGE.left, PAGE.top, nameBox);
  applyTextStyle(pdf, { size: 17, weight: 'bold' }).text(record.memberName, nameBox);
  applyTextStyle(pdf, { size: 8, color: COLORS.muted }).text(record.memberDetails, nameBox);
  pdf.y = Math.max(pdf.y, periodBottom) + 8;
}

function drawFigures(pdf: Pdf, { figures }: WorkingTimeRecord): void {
  const top = pdf.y;
  const width = PAGE.contentWidth / figures.length;
  pdf.roundedRect(PAGE.left, top, PAGE.contentWidth, FIGURES_HEIGHT, 6).fill(COLORS.accentFill);
  for (const [index, { label, value }] of figures.entries()) {
    const x = PAGE.left + index * width + 10;
    applyTextStyle(pdf, { size: 7, color: COLORS.muted }).text(label, x, top + 7, { width });
    applyTextStyle(pdf, { size: 12, weight: 'bold' }).text(value, { width });
  }
  pdf.y = top + FIGURES_HEIGHT + 8;
}

function drawLegend(pdf: Pdf, language: Language): void {
  const legend = translate(language, 'timesheets.record.legend');
  applyTextStyle(pdf, { size: 7, color: COLORS.muted }).text(legend, PAGE.left, pdf.y + 4);
}

async function drawChanges(pdf: Pdf, rows: PdfRow[], language: Language): Promise<void> {
  if (rows.length === 0) return;
  reserveHeight(pdf, MIN_CHANGES_HEIGHT);
  applyTextStyle(pdf, { size: 9, weight: 'bold' })
    .text(translate(language, 'timesheets.record.changes'), PAGE.left, pdf.y + 8)
    .moveDown(0.3);
  await drawTable(pdf, translateColumns(CHANGE_COLUMNS, language), rows);
}

function drawSignatureLines(pdf: Pdf, language: Language): void {
  reserveHeight(pdf, SIGNATURE.spaceAbove + SIGNATURE.labelHeight);
  const y = pdf.y + SIGNATURE.spaceAbove;
  const width = (PAGE.contentWidth - SIGNATURE.gap) / 2;
  for (const [index, key] of (['employeeSignature', 'employerSignature'] as const).entries()) {
    const x = PAGE.left + index * (width + SIGNATURE.gap);
    const label = translate(language, `timesheets.record.${key}`);
    pdf.rect(x, y, width, 0.5).fill(COLORS.muted);
    applyTextStyle(pdf, { size: 7, color: COLORS.muted }).text(label, x, y + 4, { width });
  }
}

export function layOutWorkingTimeRecord(record: WorkingTimeRecord, language: Language): PdfSection {
  return {
    async drawContent(pdf) {
      drawHeading(pdf, record, language);
      drawFigures(pdf, record);
      await drawTable(pdf, translateColumns(DAY_COLUMNS, language), record.dayRows);
      drawLegend(pdf, language);
      await drawChanges(pdf, record.changeRows, language);
      drawSignatureLines(pdf, language);
    },
    footerText: [record.memberName, record.period, record.issuedAt].join(' · '),
    formatPageNumber: (page, pageCount) =>
      translate(language, 'timesheets.record.pageNumber', { page, pageCount }),
  };
}
