import { Platform } from 'react-native';
import { generatePDF, type PDFResult } from 'react-native-html-to-pdf';
import type { Paper, Printer } from '@/services';
import { files } from './files';

/** In points. */
const PAGES: Record<Paper, { width: number; height: number }> = {
  a4: { width: 595, height: 842 },
  letter: { width: 612, height: 792 },
};
const MARGIN = 42;

/** Android ignores `padding`, and takes its margins from the document. */
const ANDROID_MARGINS = `<style>@page { margin: ${MARGIN}pt }</style>`;

/** iOS never answers if its web view fails or is killed. */
const PATIENCE_MS = 60_000;

function draw(html: string, paper: Paper): Promise<PDFResult> {
  // No `directory`: on Android that means external storage, and on iOS, iCloud.
  // No `shouldPrintBackgrounds`: iOS would touch its web view off the main thread.
  const drawing = generatePDF({
    html: Platform.OS === 'android' ? html + ANDROID_MARGINS : html,
    ...PAGES[paper],
    padding: MARGIN,
    // The paper on iOS is beige by default.
    bgColor: '#FFFFFF',
  });
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('The PDF took too long')),
      PATIENCE_MS,
    );
    drawing.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export const printer: Printer = {
  async toPdf(html, path, paper) {
    const { filePath } = await draw(html, paper);
    try {
      await files.move(filePath, path);
    } finally {
      await files.remove(filePath);
    }
  },
};
