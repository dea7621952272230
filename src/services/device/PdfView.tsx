import { useImperativeHandle, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Pdf, { type PdfRef } from 'react-native-pdf';
import { logFailure } from '@/helper/log';
import { MOST_PDF_ZOOM, type PdfViewProps } from '@/services/pdf';
import { fileUri } from './sandbox';

const FIT_WIDTH = 0;

/** Both platforms only report a tapped link to `onPressLink`, so without that none opens. */
export function PdfView({
  path,
  password,
  zoom,
  onPage,
  onFailure,
  ref,
}: PdfViewProps): ReactNode {
  const pdf = useRef<PdfRef>(null);
  // Android loads the file again on each change of zoom, and stays on its page.
  const shown = useRef(1);
  useImperativeHandle(ref, () => ({
    showPage: page => pdf.current?.setPage(page),
  }));

  function report(page: number, count: number): void {
    shown.current = page;
    onPage(page, count);
  }

  function fail(error: object): void {
    // The message is the only sign, and is the same on both platforms.
    const locked = String(error).includes('Password required');
    if (!locked) {
      logFailure('pdf.open')(error);
    }
    onFailure(locked ? 'locked' : 'unreadable');
  }

  return (
    <Pdf
      ref={pdf}
      source={{ uri: fileUri(path) }}
      password={password}
      scale={zoom}
      maxScale={MOST_PDF_ZOOM}
      fitPolicy={FIT_WIDTH}
      // The library's own is the text "0.00%".
      renderActivityIndicator={() => <View />}
      onLoadComplete={count => report(shown.current, count)}
      onPageChanged={report}
      onError={fail}
      style={styles.pdf}
    />
  );
}

const styles = StyleSheet.create({ pdf: { flex: 1 } });
