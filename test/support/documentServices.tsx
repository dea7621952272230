// The test phone's image cleaner and PDF viewer. They read real headers, and draw no pixels.
import { imageDimensionsFromData } from 'image-dimensions';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';
import { PDF_PASSWORD } from './documents';

/** A JPEG's marks, with nothing between them but its size. */
function bareJpeg({ width, height }) {
  const bytes = Buffer.from('ffd8ffc000070800000000ffda0002ffd9', 'hex');
  bytes.writeUInt16BE(height, 7);
  bytes.writeUInt16BE(width, 9);
  return bytes;
}

export const createImages = (sandbox, readsHeic) => ({
  async sizeOf(path) {
    const size = imageDimensionsFromData(
      (await sandbox.find(path)) ?? new Uint8Array(),
    );
    return size && (size.type !== 'heic' || readsHeic())
      ? { width: size.width, height: size.height }
      : null;
  },
  async redraw(from, to, { size }) {
    await sandbox.read(from);
    await sandbox.write(to, bareJpeg(size));
    return true;
  },
});

export function createPdf(sandbox) {
  function PdfView({ path, password, onPage, onFailure, ref }) {
    const [page, showPage] = useState(1);
    useImperativeHandle(ref, () => ({ showPage }));
    const show = useEffectEvent(bytes => {
      const text = Buffer.from(bytes).toString('latin1');
      if (text.includes('/Encrypt') && password !== PDF_PASSWORD) {
        onFailure('locked');
      } else {
        onPage(page, Number(/\/Count (\d+)/.exec(text)[1]));
      }
    });
    useEffect(() => {
      sandbox.read(path).then(bytes => show(bytes));
    }, [path, password, page]);
    return null;
  }
  return { loadView: async () => ({ PdfView }) };
}
