import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { nativeError } from './platform';

/** The native side of react-native-html-to-pdf. Its "PDF" is JSON that describes the page. */
export function htmlToPdfDouble(os, disk) {
  const android = os === 'android';

  async function convert(options) {
    const { html, width = 612, height = 792 } = options;
    const { padding = 10, bgColor = '#F6F5F0' } = options;
    const filePath = join(disk.temporary, `${randomUUID()}.pdf`);

    if (!android && options.shouldPrintBackgrounds) {
      throw new Error(
        '-[WKWebView configuration] must be used from main thread only',
      );
    }
    if (android && (webView.fails || disk.free === 0)) {
      disk.put(filePath, '');
      throw nativeError('PDF_WRITE_FAILED', 'Please retry');
    }
    if (webView.fails) {
      return new Promise(() => {});
    }
    const cssMargin = Number(/@page { margin: (\d+)pt/.exec(html)?.[1] ?? 0);
    const margin = android ? cssMargin : padding;
    const color = android ? '#FFFFFF' : bgColor;
    // iOS does not look at whether its write worked.
    if (disk.free > 0) {
      disk.put(
        filePath,
        JSON.stringify({ html, width, height, margin, color }),
      );
    }
    return { filePath, numberOfPages: '1', base64: '' };
  }

  const webView = { modules: { HtmlToPdf: { convert } }, fails: false };
  return webView;
}
