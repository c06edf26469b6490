import { printToFileAsync } from 'expo-print';

import { consumeTemporaryFile } from './fileStore';

const MARGIN_POINTS = 36;

export interface Printer {
  /** Returns `html` as a US Letter PDF. iOS loads only inline images. */
  renderPdf(html: string): Promise<Uint8Array>;
}

export const printer: Printer = {
  async renderPdf(html) {
    // Only iOS reads `margins`. Android reads the HTML's @page rule.
    const margins = {
      top: MARGIN_POINTS,
      right: MARGIN_POINTS,
      bottom: MARGIN_POINTS,
      left: MARGIN_POINTS,
    };
    return consumeTemporaryFile((await printToFileAsync({ html, margins })).uri);
  },
};
