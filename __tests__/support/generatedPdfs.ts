import { drawObject, PageSizes, PDFDocument, PDFHexString, scale, StandardFonts } from 'pdf-lib';

async function createDocument(pageTexts, fontName = StandardFonts.Helvetica) {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(fontName);
  for (const text of pageTexts) {
    pdf.addPage(PageSizes.Letter).drawText(text, { x: 50, y: 650, size: 80, font });
  }
  return pdf;
}

/** Page N holds the text "Page N". */
export async function generateNumberedPdf(pageCount) {
  const pageTexts = Array.from({ length: pageCount }, (_, index) => `Page ${index + 1}`);
  return (await createDocument(pageTexts)).save();
}

/** Like a form's check box, the mark uses ZapfDingbats without embedding it. */
export async function generateCheckMarkPdf() {
  return (await createDocument(['✔'], StandardFonts.ZapfDingbats)).save();
}

/** Holds a black square in a scanner's CCITT Group 4 encoding, where a set bit repeats a row. */
export async function generateScannedPdf() {
  const pdf = await createDocument([]);
  const image = pdf.context.stream(Buffer.alloc(8, 0xff), {
    Subtype: 'Image',
    Width: 64,
    Height: 64,
    BitsPerComponent: 1,
    ColorSpace: 'DeviceGray',
    Filter: 'CCITTFaxDecode',
    DecodeParms: { K: -1, Columns: 64, Rows: 64, BlackIs1: true },
  });
  const page = pdf.addPage(PageSizes.Letter);
  const imageName = page.node.newXObject('Scan', pdf.context.register(image));
  page.pushOperators(scale(300, 300), drawObject(imageName));
  return pdf.save();
}

/** The encryption dictionary's hashes match no password, the empty one included. */
export async function generatePasswordProtectedPdf() {
  const pdf = await createDocument(['Secret']);
  const hash = PDFHexString.of('ab'.repeat(32));
  pdf.context.trailerInfo.ID = pdf.context.obj([hash, hash]);
  pdf.context.trailerInfo.Encrypt = pdf.context.register(
    pdf.context.obj({ Filter: 'Standard', V: 1, R: 2, P: -1, O: hash, U: hash }),
  );
  return pdf.save({ useObjectStreams: false });
}

export async function generateTruncatedPdf() {
  return (await generateNumberedPdf(3)).slice(0, 400);
}

export async function generateEmptyPdf() {
  return (await createDocument([])).save({ addDefaultPage: false });
}
