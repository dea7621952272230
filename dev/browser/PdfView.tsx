import {
  getDocument,
  GlobalWorkerOptions,
  type PDFDocumentProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerSrc from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import type { PdfView, PdfViewProps } from '@/services/pdf';
import type { Sandbox } from '../standIns/sandbox';

GlobalWorkerOptions.workerSrc = workerSrc;

const MOST_PIXELS_ACROSS = 4000;
const FRAME = { flex: '1 1 0', overflow: 'auto' };

/** The page's words go inside the canvas, where a screen reader finds them. */
async function drawPage(pdf: PDFDocumentProxy, number: number, width: number) {
  const page = await pdf.getPage(number);
  const pixels = Math.min(width * devicePixelRatio, MOST_PIXELS_ACROSS);
  const scale = pixels / page.getViewport({ scale: 1 }).width;
  const viewport = page.getViewport({ scale });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  canvas.style.cssText = `display: block; width: ${width}px`;
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.append(items.map(item => ('str' in item ? item.str : '')).join(' '));
  return canvas;
}

/** Shows one page at a time, where a phone scrolls through them all. */
export function createPdfView(sandbox: Sandbox): PdfView {
  return function BrowserPdf({
    path,
    password,
    zoom,
    ref,
    ...on
  }: PdfViewProps) {
    const frame = useRef<HTMLDivElement>(null);
    const [pdf, setPdf] = useState<PDFDocumentProxy>();
    const [page, showPage] = useState(1);
    const onPage = useEffectEvent(on.onPage);
    const fail = useEffectEvent(({ name }: Error) =>
      on.onFailure(name === 'PasswordException' ? 'locked' : 'unreadable'),
    );
    useImperativeHandle(ref, () => ({ showPage }));

    useEffect(() => {
      let wanted = true;
      const task = sandbox
        .read(path)
        .then(data => getDocument({ data, password }));
      task
        .then(({ promise }) => promise)
        .then(setPdf, error => wanted && fail(error));
      return () => {
        wanted = false;
        task.then(loading => loading.destroy(), Boolean);
      };
    }, [path, password]);

    useEffect(() => {
      let wanted = true;
      const { current: view } = frame;
      if (pdf && view) {
        drawPage(pdf, page, view.clientWidth * zoom).then(
          canvas => {
            if (wanted) {
              view.replaceChildren(canvas);
              onPage(page, pdf.numPages);
            }
          },
          error => wanted && fail(error),
        );
      }
      return () => {
        wanted = false;
      };
    }, [pdf, page, zoom]);

    return (
      <div
        ref={frame}
        role="document"
        aria-label="PDF"
        tabIndex={0}
        style={FRAME}
      />
    );
  };
}
