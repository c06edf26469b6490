import {
  grayscale,
  PageSizes,
  PDFDocument,
  type PDFFont,
  type PDFPage,
  StandardFonts,
} from 'pdf-lib';

import { formatMoney } from '@/utils/formatMoney';

const LEFT_X = 40;
const RIGHT_X = 572;
const ROW_HEIGHT = 30;
const CELL_PADDING = 10;
const FONT_SIZE = 12;

export interface FormPage {
  title: string;
  subtitle: string;
  /** A numeric value is an amount in cents. */
  rowsBySection: Record<string, [label: string, value: string | number][]>;
}

interface Fonts {
  regular: PDFFont;
  bold: PDFFont;
}

function drawRule(page: PDFPage, y: number, thickness: number): void {
  page.drawLine({ start: { x: LEFT_X, y }, end: { x: RIGHT_X, y }, thickness });
}

function drawRow(page: PDFPage, y: number, font: PDFFont, label: string, value = ''): void {
  const textOptions = { y: y + CELL_PADDING, size: FONT_SIZE, font };
  const valueWidth = font.widthOfTextAtSize(value, FONT_SIZE);
  page.drawText(label, { ...textOptions, x: LEFT_X + CELL_PADDING });
  page.drawText(value, { ...textOptions, x: RIGHT_X - CELL_PADDING - valueWidth });
  drawRule(page, y, 0.5);
}

function drawFormPage(page: PDFPage, { regular, bold }: Fonts, formPage: FormPage): void {
  page.drawText(formPage.title, { x: LEFT_X, y: 735, size: 20, font: bold });
  page.drawText(formPage.subtitle, { x: LEFT_X, y: 712, size: FONT_SIZE, font: regular });
  page.drawText('Sample. Not for filing.', { x: LEFT_X, y: 36, size: 9, font: regular });
  let y = 696;
  drawRule(page, y, 2);
  for (const [sectionTitle, rows] of Object.entries(formPage.rowsBySection)) {
    y -= ROW_HEIGHT * 1.5;
    const width = RIGHT_X - LEFT_X;
    page.drawRectangle({ x: LEFT_X, y, width, height: ROW_HEIGHT, color: grayscale(0.9) });
    drawRow(page, y, bold, sectionTitle);
    for (const [label, value] of rows) {
      y -= ROW_HEIGHT;
      drawRow(page, y, regular, label, typeof value === 'number' ? formatMoney(value) : value);
    }
  }
}

export async function renderFormPdf(formPages: FormPage[]): Promise<Uint8Array> {
  const pdf = await PDFDocument.create();
  const fonts = {
    regular: await pdf.embedFont(StandardFonts.Helvetica),
    bold: await pdf.embedFont(StandardFonts.HelveticaBold),
  };
  for (const formPage of formPages) drawFormPage(pdf.addPage(PageSizes.Letter), fonts, formPage);
  return pdf.save();
}
