import { setImmediate } from 'node:timers/promises';
import {
  applyTextStyle,
  COLORS,
  PAGE,
  reserveHeight,
  type Pdf,
  type TextStyle,
} from './pdf-writer';

const CELL_PADDING = { x: 5, y: 1.8 };

export interface PdfColumn {
  heading: string;
  /** In points. The widths of a table's columns add up to `PAGE.contentWidth`. */
  width: number;
  isRightAligned?: boolean;
}

type RowKind = 'header' | 'normal' | 'muted' | 'total';

export interface PdfRow {
  kind: RowKind;
  /** A null cell gives its width to the cell before it. */
  cells: (string | null)[];
}

const ROW_STYLES: Record<RowKind, TextStyle & { fill?: string }> = {
  header: { size: 7.5, weight: 'bold', color: '#ffffff', fill: COLORS.accent },
  normal: { size: 8 },
  muted: { size: 8, color: COLORS.muted },
  total: { size: 8, weight: 'bold', fill: COLORS.fill },
};

interface CellLayout {
  text: string;
  x: number;
  height: number;
  options: PDFKit.Mixins.TextOptions;
}

function layOutCell(pdf: Pdf, text: string, left: number, column: PdfColumn): CellLayout {
  const x = left + CELL_PADDING.x;
  const width = column.width - 2 * CELL_PADDING.x;
  const spareWidth = width - pdf.widthOfString(text);
  if (spareWidth < 0) {
    return { text, x, height: pdf.heightOfString(text, { width }), options: { width } };
  }
  // Text that fits skips pdfkit's line wrapper, which is most of the cost of a cell.
  return {
    text,
    x: column.isRightAligned ? x + spareWidth : x,
    height: pdf.currentLineHeight(),
    options: { lineBreak: false },
  };
}

function layOutRow(pdf: Pdf, columns: PdfColumn[], row: PdfRow): CellLayout[] {
  applyTextStyle(pdf, ROW_STYLES[row.kind]);
  const boxes: { text: string; left: number; column: PdfColumn }[] = [];
  let left = PAGE.left;
  for (const [index, column] of columns.entries()) {
    const cell = row.cells[index];
    const previousBox = boxes.at(-1);
    if (cell === null && previousBox) previousBox.column.width += column.width;
    // Without line breaks, the longest reason still fits on one page.
    else if (cell) boxes.push({ text: cell.replace(/\s+/g, ' '), left, column: { ...column } });
    left += column.width;
  }
  return boxes.map((box) => layOutCell(pdf, box.text, box.left, box.column));
}

function getRowHeight(cells: CellLayout[]): number {
  return Math.max(...cells.map(({ height }) => height)) + 2 * CELL_PADDING.y;
}

function drawRow(pdf: Pdf, kind: RowKind, cells: CellLayout[]): void {
  const style = ROW_STYLES[kind];
  const top = pdf.y;
  const height = getRowHeight(cells);
  if (style.fill) pdf.rect(PAGE.left, top, PAGE.contentWidth, height).fill(style.fill);
  else pdf.rect(PAGE.left, top + height, PAGE.contentWidth, -0.4).fill(COLORS.border);

  applyTextStyle(pdf, style);
  for (const { text, x, options } of cells) pdf.text(text, x, top + CELL_PADDING.y, options);
  pdf.y = top + height;
}

/** Draws at the cursor. No row is split between pages, and every page repeats the header. */
export async function drawTable(pdf: Pdf, columns: PdfColumn[], rows: PdfRow[]): Promise<void> {
  const headings = columns.map(({ heading }) => heading);
  const header = layOutRow(pdf, columns, { kind: 'header', cells: headings });
  drawRow(pdf, 'header', header);

  for (const row of rows) {
    const cells = layOutRow(pdf, columns, row);
    if (reserveHeight(pdf, getRowHeight(cells))) drawRow(pdf, 'header', header);
    drawRow(pdf, row.kind, cells);
    // Lets other requests run during a long document.
    await setImmediate();
  }
}
